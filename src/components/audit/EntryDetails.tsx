import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, MetaRow } from '@/components/common';
import type { EntryContext } from './entryContext';
import { listSummaryLines } from './entryText';
import { type FieldChange, listFieldChanges } from './fieldChanges';

/** What an entry is about, and its fields as "from → to". */
export function EntryDetails({
  context,
  namesShift,
}: {
  context: EntryContext;
  namesShift: boolean;
}): ReactNode {
  const lines = listSummaryLines(context, namesShift);
  const changes = listFieldChanges(context);
  if (lines.length === 0 && changes.length === 0) return null;
  return (
    <Column gap={4}>
      {lines.map((line) => (
        <MetaRow key={line.text} {...line} />
      ))}
      {changes.map((change) => (
        <FieldChangeRow key={change.label} {...change} />
      ))}
    </Column>
  );
}

/** The parts are separate texts, so that a line breaks between values before it breaks inside one. */
function FieldChangeRow({ label, oldText, text }: FieldChange): ReactNode {
  return (
    <View style={styles.change}>
      <AppText variant="small" color="secondaryText">{`${label}:`}</AppText>
      {oldText !== undefined && <AppText variant="small">{oldText}</AppText>}
      <AppText
        variant="small"
        weight={oldText === undefined ? 'medium' : 'semibold'}
      >
        {oldText === undefined ? text : `→\u00A0${text}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
});
