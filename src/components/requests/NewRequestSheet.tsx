import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconTile, ListRow, Sheet } from '@/components/common';
import type { SwapType } from '@/services/api/schema';

interface NewRequestSheetProps {
  /** Called when the member has chosen a kind of request, before its form opens. */
  onSelect: () => void;
  onClose: () => void;
}

export function NewRequestSheet({
  onSelect,
  onClose,
}: NewRequestSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSwapForm(type: SwapType): void {
    onSelect();
    navigation.navigate('SwapForm', { type });
  }

  function openTimeOffForm(): void {
    onSelect();
    navigation.navigate('TimeOffForm');
  }

  return (
    <Sheet title={t('requests.newRequest.title')} onClose={onClose}>
      <Column gap={0}>
        <ListRow
          leading={<IconTile icon="repeat" />}
          title={t('requests.form.titles.swap')}
          subtitle={t('requests.newRequest.swapHint')}
          onPress={() => openSwapForm('swap')}
        />
        <ListRow
          leading={<IconTile icon="user-plus" tone="violet" />}
          title={t('requests.form.titles.cover')}
          subtitle={t('requests.newRequest.coverHint')}
          onPress={() => openSwapForm('cover')}
        />
        <ListRow
          leading={<IconTile icon="sun" tone="green" />}
          title={t('requests.newRequest.timeOff')}
          subtitle={t('requests.newRequest.timeOffHint')}
          onPress={openTimeOffForm}
        />
      </Column>
    </Sheet>
  );
}
