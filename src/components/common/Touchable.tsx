import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pressedOpacity } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a role, and visible feedback while pressed. */
export function Touchable({
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: pressedOpacity }]}
      {...props}
    />
  );
}
