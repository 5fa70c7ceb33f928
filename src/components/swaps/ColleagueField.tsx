import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, IconTile, ListGroup, ListRow } from '@/components/common';
import { ColleagueRow } from './ColleagueRow';
import { type ColleaguePickerProps, ColleagueSheet } from './ColleagueSheet';

/** Disabled until a shift is chosen, because the shift decides who can take it. */
export function ColleagueField({
  requesterShiftId,
  allowsAnyone,
  value,
  onChange,
  error,
}: ColleaguePickerProps & { error?: string }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = requesterShiftId ? () => setIsSheetOpen(true) : undefined;

  return (
    <Field
      label={t('requests.form.colleague')}
      hint={requesterShiftId ? undefined : t('requests.form.chooseShiftFirst')}
      error={error}
    >
      <ListGroup>
        {value || allowsAnyone ? (
          <ColleagueRow colleague={value} onPress={openSheet} />
        ) : (
          <ListRow
            leading={<IconTile icon="user" tone="violet" />}
            title={t('requests.form.chooseColleague')}
            subtitle={t('requests.form.chooseColleagueHint')}
            isDisabled={!requesterShiftId}
            onPress={openSheet}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <ColleagueSheet
          {...{ requesterShiftId, allowsAnyone, value, onChange }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
