import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ListRow, type ListRowProps } from '@/components/common';
import { useRankReasonText } from '@/hooks/useRankReasonText';
import type { RankReason } from '@/services/api/schema';
import { radii, useTheme } from '@/theme';

interface RankedMemberRowProps extends Pick<
  ListRowProps,
  'detail' | 'trailing'
> {
  entry: { memberName: string; rank?: number; rankReason?: RankReason };
}

/** A member's rank, name and the reason for that rank. */
export function RankedMemberRow({
  entry: { memberName, rank, rankReason },
  ...row
}: RankedMemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const describeRankReason = useRankReasonText();
  const isFirst = rank === 1;
  const rankTile = (
    <View
      accessible
      role="img"
      aria-label={t('bids.rankLabel', { rank })}
      style={[
        styles.tile,
        { backgroundColor: isFirst ? colors.primary : tones.gray.fill },
      ]}
    >
      <AppText
        isTabular
        weight="bold"
        color={isFirst ? 'onSolid' : 'gray'}
        maxFontSizeMultiplier={1.3}
      >
        {rank}
      </AppText>
    </View>
  );
  return (
    <ListRow
      isCompact
      leading={rankTile}
      title={memberName}
      subtitle={rankReason && describeRankReason(rankReason).join('\n')}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 40,
    height: 40,
    paddingHorizontal: 4,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
