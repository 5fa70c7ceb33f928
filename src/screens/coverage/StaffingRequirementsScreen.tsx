import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Column,
  ListGroup,
  ListRow,
  QueryList,
  Screen,
  SectionHeader,
} from '@/components/common';
import { useStaffingRequirements } from '@/hooks/resources/useStaffingRequirements';
import { useFormatter } from '@/hooks/useFormatter';
import { useManagedUnits } from '@/hooks/useManagedUnits';
import { useRecordName } from '@/hooks/useRecordName';
import type { ScreenProps } from '@/navigation/types';

export function StaffingRequirementsScreen({
  navigation,
}: ScreenProps<'StaffingRequirements'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getRecordName = useRecordName();
  const query = useStaffingRequirements();
  const groups = useManagedUnits()
    .map((unit) => ({
      unit,
      requirements:
        query.data?.filter((requirement) => requirement.unitId === unit.id) ??
        [],
    }))
    .filter(({ requirements }) => requirements.length > 0);

  return (
    <Screen
      title={t('coverage.requirements.title')}
      footer={
        <Button
          icon="plus"
          label={t('coverage.requirements.add')}
          onPress={() => navigation.navigate('StaffingRequirementForm')}
        />
      }
    >
      <QueryList
        query={query}
        items={groups}
        getKey={({ unit }) => unit.id}
        empty={{
          icon: 'users',
          title: t('coverage.requirements.emptyTitle'),
          message: t('coverage.requirements.emptyMessage'),
        }}
        renderItem={({ unit, requirements }) => (
          <Column>
            <SectionHeader title={unit.name} />
            <ListGroup>
              {requirements.map((requirement) => (
                <ListRow
                  key={requirement.id}
                  title={getRecordName(requirement.positionId)}
                  subtitle={`${formatter.formatWeekdays(requirement.weekdays)}\n${formatter.formatTimeOfDayRange(requirement.startTime, requirement.endTime)}`}
                  detail={
                    <Badge
                      tone="blue"
                      icon="users"
                      label={t('coverage.requirements.minimum', {
                        minCount: requirement.minCount,
                      })}
                    />
                  }
                  onPress={() =>
                    navigation.navigate('StaffingRequirementForm', {
                      requirement,
                    })
                  }
                />
              ))}
            </ListGroup>
          </Column>
        )}
      />
    </Screen>
  );
}
