import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  type IconName,
  Row,
  SectionHeader,
} from '@/components/common';
import { useEffectiveWidth, useFontScale } from '@/hooks/useFontScale';
import type { ToneName } from '@/theme';

export interface Tile {
  label: string;
  icon: IconName;
  tone: ToneName;
  onPress: () => void;
}

/** Two columns of tiles. On a narrow phone the icon sits above the label, and with large text there is one column. */
export function TileSection({
  title,
  tiles,
}: {
  title: string;
  tiles: Tile[];
}): ReactNode {
  const effectiveWidth = useEffectiveWidth();
  const fontScale = useFontScale();
  const isNarrow = effectiveWidth < 375;
  return (
    <>
      <SectionHeader title={title} />
      <Row isWrapping align="stretch">
        {tiles.map(({ label, icon, tone, onPress }) => (
          <Card
            key={label}
            accent={tone}
            onPress={onPress}
            style={[
              styles.tile,
              !isNarrow && styles.wideTile,
              { flexBasis: 130 * fontScale },
            ]}
          >
            <Icon name={icon} size={22} color={tone} />
            <AppText variant="label">{label}</AppText>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 8,
    minHeight: 64,
    paddingVertical: 12,
    paddingRight: 8,
  },
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
