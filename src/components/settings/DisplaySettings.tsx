import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListGroup } from '@/components/common';
import {
  type DisplayChoices,
  useDisplaySettings,
} from '@/contexts/DisplaySettingsContext';
import { ChoiceRow } from './ChoiceRow';

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const { choices, updateChoices } = useDisplaySettings();
  return (
    <ListGroup>
      <ChoiceRow<DisplayChoices['language']>
        leading={<IconTile icon="globe" />}
        title={t('settings.language')}
        // Each language is named in itself, so that its reader can find it from the other.
        options={[
          { value: 'system', label: t('settings.system') },
          { value: 'en', label: 'English' },
          { value: 'es', label: 'Español' },
        ]}
        value={choices.language}
        onChange={(language) => updateChoices({ language })}
      />
      <ChoiceRow<DisplayChoices['appearance']>
        leading={<IconTile icon="moon" tone="violet" />}
        title={t('settings.appearance')}
        options={[
          { value: 'system', label: t('settings.system') },
          { value: 'light', label: t('settings.light') },
          { value: 'dark', label: t('settings.dark') },
        ]}
        value={choices.appearance}
        onChange={(appearance) => updateChoices({ appearance })}
      />
    </ListGroup>
  );
}
