import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type Theme, useStyles } from '@/theme';
import { ListRow, type ListRowProps } from '../ListRow';
import { Touchable } from '../Touchable';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'isCompact' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target with one label. */
export function SwitchRow({
  value,
  onChange,
  title,
  subtitle,
  leading,
  isCompact,
  isDisabled,
}: SwitchRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const indicator = (
    <View
      style={[
        styles.track,
        value && styles.trackOn,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={leading}
        isCompact={isCompact}
        isDisabled={isDisabled}
        trailing={indicator}
      />
    </Touchable>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    track: {
      width: 48,
      padding: 3,
      borderRadius: radii.pill,
      backgroundColor: tones.gray.accent,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
    disabled: { opacity: 0.4 },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: radii.pill,
      backgroundColor: colors.onSolid,
    },
  });
