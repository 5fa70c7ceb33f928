import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatCoordinates,
  formatDistance,
} from '@/components/clock/locationText';
import {
  AppText,
  ErrorNotice,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
  SwitchRow,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useUpdateOrganization } from '@/hooks/resources/useOrganizationSettings';
import { useFormatter } from '@/hooks/useFormatter';
import { useManagedUnits } from '@/hooks/useManagedUnits';
import type { ScreenProps } from '@/navigation/types';
import type { Geofence } from '@/services/api/schema';
import { joinDetails } from '@/utils/text';

export function WorkAreasScreen({
  navigation,
}: ScreenProps<'WorkAreas'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const organization = useOrganization();
  const units = useManagedUnits();
  const mutation = useUpdateOrganization();

  function describeGeofence(geofence: Geofence | null): string {
    if (geofence)
      return joinDetails(
        formatDistance(formatter, geofence.radiusM),
        formatCoordinates(geofence),
      );
    return t(
      organization.geofence
        ? 'clock.workAreas.usesDefault'
        : 'clock.workAreas.notSet',
    );
  }

  function renderAreaRow(
    title: string,
    geofence: Geofence | null,
    unitId?: string,
  ): ReactNode {
    return (
      <ListRow
        key={unitId}
        leading={<IconTile icon="map-pin" tone={geofence ? 'green' : 'gray'} />}
        title={title}
        subtitle={describeGeofence(geofence)}
        onPress={() => navigation.navigate('WorkAreaForm', { unitId })}
      />
    );
  }

  return (
    <Screen title={t('clock.workAreas.title')}>
      <ScrollContent>
        <ListGroup>
          <SwitchRow
            title={t('clock.workAreas.require')}
            subtitle={t('clock.workAreas.requireHint')}
            value={organization.requireLocationForClock}
            isDisabled={mutation.isPending}
            onChange={(requireLocationForClock) =>
              mutation.mutate({ requireLocationForClock })
            }
          />
        </ListGroup>
        <ErrorNotice error={mutation.error} />
        <SectionHeader title={t('clock.workAreas.defaultArea')} />
        <ListGroup>
          {renderAreaRow(organization.name, organization.geofence)}
        </ListGroup>
        {units.length > 0 && <SectionHeader title={t('common.fields.units')} />}
        <ListGroup>
          {units.map((unit) =>
            renderAreaRow(unit.name, unit.geofence, unit.id),
          )}
        </ListGroup>
        <AppText variant="small" color="secondaryText">
          {t(
            organization.requireLocationForClock
              ? 'clock.workAreas.effect'
              : 'clock.workAreas.noEffect',
          )}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
