import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  FormScreen,
  type IconName,
  IconTile,
  ListGroup,
  ListRow,
  MetaRow,
} from '@/components/common';
import { useOrganization } from '@/contexts/MemberContext';
import { useUpdateOrganization } from '@/hooks/resources/useOrganizationSettings';
import type { RankingPolicy } from '@/services/api/schema';
import type { ToneName } from '@/theme';

const options: { policy: RankingPolicy; icon: IconName; tone: ToneName }[] = [
  { policy: 'seniority', icon: 'award', tone: 'blue' },
  { policy: 'fewest_extra_hours', icon: 'clock', tone: 'green' },
  { policy: 'longest_since_award', icon: 'rotate-cw', tone: 'violet' },
];

export function RankingPolicyScreen(): ReactNode {
  const { t } = useTranslation();
  const savedPolicy = useOrganization().rankingPolicy;
  const [rankingPolicy, setRankingPolicy] = useState(savedPolicy);
  const mutation = useUpdateOrganization();

  return (
    <FormScreen
      title={t('bids.policy.title')}
      submitLabel={t('common.save')}
      mutation={mutation}
      isDirty={rankingPolicy !== savedPolicy}
      onSubmit={() => mutation.mutate({ rankingPolicy })}
    >
      <AppText color="secondaryText">{t('bids.policy.introduction')}</AppText>
      <ListGroup>
        {options.map(({ policy, icon, tone }) => (
          <ListRow
            key={policy}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`bids.policy.${policy}.title`)}
            subtitle={t(`bids.policy.${policy}.description`)}
            selection={{ role: 'radio', isSelected: policy === rankingPolicy }}
            onPress={() => setRankingPolicy(policy)}
          />
        ))}
      </ListGroup>
      <Card>
        <MetaRow icon="users" text={t('bids.policy.ties')} />
        <MetaRow icon="edit-3" text={t('bids.policy.outOfOrder')} />
        <MetaRow icon="alert-circle" text={t('bids.policy.mandatory')} />
      </Card>
    </FormScreen>
  );
}
