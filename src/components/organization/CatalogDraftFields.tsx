import { Fragment, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Divider,
  IconButton,
  Notice,
  Row,
  TextField,
} from '@/components/common';
import type { CatalogKind } from '@/hooks/resources/useCatalog';
import { catalogIcons } from './catalogs';
import { PtoUnitControl } from './PtoUnitControl';
import {
  type CatalogDraft,
  removeBlankDrafts,
  type SetupValues,
} from './setupValues';

/** The editable list of units, positions or PTO types that setup will create. */
export function CatalogDraftFields({ kind }: { kind: CatalogKind }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<SetupValues>();
  const isPtoTypes = kind === 'ptoTypes';
  const {
    field: { value: drafts, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: kind,
    rules: {
      validate: (value) => isPtoTypes || removeBlankDrafts(value).length > 0,
    },
  });

  function updateDraft(index: number, changes: Partial<CatalogDraft>): void {
    onChange(
      drafts.map((draft, otherIndex) =>
        otherIndex === index ? { ...draft, ...changes } : draft,
      ),
    );
  }

  return (
    <Card>
      {drafts.map((draft, index) => {
        const label = t(`organization.${kind}.draftLabel`, {
          number: index + 1,
        });
        return (
          <Fragment key={index}>
            <Row gap={8} align="flex-end">
              <Column isFlexible>
                <TextField
                  label={label}
                  icon={catalogIcons[kind].icon}
                  autoCapitalize="words"
                  autoFocus={draft.name === ''}
                  maxLength={80}
                  value={draft.name}
                  onChange={(name) => updateDraft(index, { name })}
                />
              </Column>
              <IconButton
                icon="trash-2"
                label={t('organization.setup.remove', {
                  name: draft.name || label,
                })}
                onPress={() =>
                  onChange(drafts.filter((other) => other !== draft))
                }
              />
            </Row>
            {isPtoTypes && (
              <>
                <PtoUnitControl
                  value={draft.unit}
                  onChange={(unit) => updateDraft(index, { unit })}
                />
                <Divider />
              </>
            )}
          </Fragment>
        );
      })}
      {error && (
        <Notice tone="red" text={t('organization.setup.addAtLeastOne')} />
      )}
      <Button
        variant="link"
        icon="plus"
        label={t(`organization.${kind}.add`)}
        onPress={() => onChange([...drafts, { name: '' }])}
      />
    </Card>
  );
}
