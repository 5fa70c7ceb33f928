import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { spacing, type Theme, useStyles } from '@/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ToastHost } from './ToastHost';

interface ScreenFrameProps extends PropsWithChildren {
  /** Stays above the keyboard and the home indicator. Holds the screen's main button. */
  footer?: ReactNode;
  /** The tab bar already clears the home indicator. */
  hasTabBar?: boolean;
}

/** Safe areas, keyboard avoidance, toasts and a footer. Its child is a ScrollContent, QueryContent or QueryList. */
export function ScreenFrame({
  footer,
  hasTabBar,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const windowHeight = useWindowDimensions().height;
  const [frameHeight, setFrameHeight] = useState(windowHeight);
  // An iOS modal starts below the top of the window, which KeyboardAvoidingView cannot see.
  const topOffset = hasTabBar ? 0 : Math.max(windowHeight - frameHeight, 0);

  return (
    <SafeAreaView
      edges={hasTabBar || footer ? ['top', 'left', 'right'] : undefined}
      onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}
      style={styles.frame}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.fill}
      >
        <View style={styles.fill}>
          {children}
          {isFocused && <ToastHost />}
        </View>
        {footer && (
          <SafeAreaView
            edges={hasTabBar ? [] : ['bottom']}
            style={[styles.footer, !hasTabBar && styles.footerSurface]}
          >
            {footer}
          </SafeAreaView>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** A ScreenFrame with the standard header. */
export function Screen({
  footer,
  children,
  ...header
}: ScreenHeaderProps & Omit<ScreenFrameProps, 'hasTabBar'>): ReactNode {
  return (
    <ScreenFrame footer={footer} hasTabBar={header.kind === 'tab'}>
      <ScreenHeader {...header} />
      {children}
    </ScreenFrame>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    footer: {
      gap: spacing.cardGap,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.cardGap,
    },
    footerSurface: {
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
