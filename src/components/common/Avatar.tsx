import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type ToneName, useTheme } from '@/theme';
import { AppText } from './AppText';

const avatarTones: ToneName[] = ['blue', 'green', 'amber', 'violet', 'red'];

export function Avatar({
  name,
  size = 40,
}: {
  name: string;
  size?: number;
}): ReactNode {
  const { tones } = useTheme();
  const [firstInitial, ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  const initials = [firstInitial, otherInitials.at(-1)].join('').toUpperCase();
  const nameHash = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const tone = avatarTones[nameHash % avatarTones.length] ?? 'blue';

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tones[tone].fill },
      ]}
    >
      <AppText
        variant={size > 48 ? 'heading' : 'label'}
        color={tone}
        maxFontSizeMultiplier={1}
      >
        {initials}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
