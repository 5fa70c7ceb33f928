import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { minTargetSize, radii, type Theme, useStyles } from '@/theme';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  count?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  count,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={count ? t('common.labelWithCount', { label, count }) : label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color="text" />
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ tones }: Theme) =>
  StyleSheet.create({
    button: {
      width: minTargetSize,
      height: minTargetSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: tones.gray.fill,
    },
    disabled: { opacity: 0.4 },
    count: { position: 'absolute', top: -2, right: -2 },
  });
