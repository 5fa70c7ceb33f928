import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type TextColor } from './AppText';
import { type IconName, LeadingIcon } from './Icon';
import { Row } from './Layout';

interface MetaRowProps {
  icon: IconName;
  text: string;
  color?: TextColor;
}

/** One line of metadata, led by an icon. */
export function MetaRow({
  icon,
  text,
  color = 'secondaryText',
}: MetaRowProps): ReactNode {
  return (
    <Row gap={8} align="flex-start" style={styles.row}>
      <LeadingIcon name={icon} color={color} />
      <AppText variant="small" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
});
