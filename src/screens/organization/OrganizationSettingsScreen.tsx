import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/components/common';
import { catalogIcons, catalogKinds } from '@/components/organization/catalogs';
import { OrganizationCodeCard } from '@/components/organization/OrganizationCodeCard';
import { useOrganization } from '@/contexts/MemberContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';

const formRows = [
  { section: 'general', icon: 'globe', tone: 'blue' },
  { section: 'payPeriod', icon: 'calendar', tone: 'green' },
  { section: 'grace', icon: 'clock', tone: 'amber' },
  { section: 'swapCredit', icon: 'repeat', tone: 'violet' },
] as const;

const linkRows = [
  { routeName: 'WorkAreas', icon: 'navigation', tone: 'blue' },
  { routeName: 'RankingPolicy', icon: 'bar-chart-2', tone: 'violet' },
  { routeName: 'StaffingRequirements', icon: 'users', tone: 'red' },
  { routeName: 'PayRules', icon: 'dollar-sign', tone: 'amber' },
  { routeName: 'AccrualPolicies', icon: 'trending-up', tone: 'green' },
  { routeName: 'NotificationConfig', icon: 'bell', tone: 'gray' },
] as const;

export function OrganizationSettingsScreen({
  navigation,
}: ScreenProps<'OrganizationSettings'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const organization = useOrganization();
  const { swapCreditRule, coverCreditRule } = organization;
  const summaries = {
    general: formatter.formatTimeZone(now),
    payPeriod: t('common.time.days', { count: organization.payPeriodDays }),
    grace: t('organization.grace.minutes', {
      count: organization.clockGraceMin,
    }),
    swapCredit: t(
      `organization.swapCredit.rules.${swapCreditRule === coverCreditRule ? swapCreditRule : 'mixed'}`,
    ),
  };

  return (
    <Screen
      title={t('organization.settings.title')}
      subtitle={organization.name}
    >
      <ScrollContent>
        <OrganizationCodeCard code={organization.code} />
        <SectionHeader title={t('organization.settings.structure')} />
        <ListGroup>
          {catalogKinds.map((kind) => (
            <ListRow
              key={kind}
              leading={<IconTile {...catalogIcons[kind]} />}
              title={t(`organization.${kind}.title`)}
              subtitle={t('organization.catalog.activeCount', {
                count: organization[kind].filter(({ archived }) => !archived)
                  .length,
              })}
              onPress={() => navigation.navigate('Catalog', { kind })}
            />
          ))}
        </ListGroup>
        <SectionHeader title={t('organization.settings.general')} />
        <ListGroup>
          {formRows.map(({ section, ...tile }) => (
            <ListRow
              key={section}
              leading={<IconTile {...tile} />}
              title={t(`organization.settings.sections.${section}`)}
              subtitle={summaries[section]}
              onPress={() =>
                navigation.navigate('OrganizationForm', { section })
              }
            />
          ))}
        </ListGroup>
        <SectionHeader title={t('organization.settings.rules')} />
        <ListGroup>
          {linkRows.map(({ routeName, ...tile }) => (
            <ListRow
              key={routeName}
              leading={<IconTile {...tile} />}
              title={t(`organization.settings.links.${routeName}.title`)}
              subtitle={t(`organization.settings.links.${routeName}.hint`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
