import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenShiftCard } from '@/components/bids/OpenShiftCard';
import {
  type ButtonProps,
  Chip,
  ChipRow,
  IconButton,
  QueryList,
  Screen,
  TimeZoneNote,
} from '@/components/common';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { useOpenShifts } from '@/hooks/resources/useBids';
import type { OpenShiftFilter } from '@/services/api/schema';

const filters: OpenShiftFilter[] = ['my_positions', 'my_bids', 'all'];

export function OpenShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const organization = useOrganization();
  const [filter, setFilter] = useState<OpenShiftFilter>(
    member.role === 'worker' ? 'my_positions' : 'all',
  );
  const query = useOpenShifts(filter);
  const count = query.data?.length;
  const total = query.hasNextPage ? `${count}+` : count;
  const isAdmin = member.role === 'admin';
  const openShiftForm = (): void =>
    navigation.navigate('ShiftForm', { isOpen: true });

  function getEmptyAction(): ButtonProps | undefined {
    if (filter !== 'all')
      return { label: t('bids.showAll'), onPress: () => setFilter('all') };
    return isAdmin
      ? { label: t('bids.post'), icon: 'plus', onPress: openShiftForm }
      : undefined;
  }

  const header = (
    <>
      <ChipRow>
        {filters.map((value) => (
          <Chip
            key={value}
            label={t(`bids.filters.${value}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
      <TimeZoneNote />
    </>
  );

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.openShifts')}
      subtitle={
        count ? t(`bids.counts.${filter}`, { count, total }) : organization.name
      }
      actions={
        isAdmin && (
          <IconButton
            icon="plus"
            label={t('bids.post')}
            onPress={openShiftForm}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={query.data}
        getKey={(shift) => shift.id}
        renderItem={(shift) => <OpenShiftCard shift={shift} />}
        header={header}
        skeleton={{ blockHeights: [172, 172, 172], rowCount: 0 }}
        empty={{
          icon: 'plus-square',
          tone: 'violet',
          title: t(`bids.empty.${filter}.title`),
          message: t(`bids.empty.${filter}.message`),
          action: getEmptyAction(),
        }}
      />
    </Screen>
  );
}
