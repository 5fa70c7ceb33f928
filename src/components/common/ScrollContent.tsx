import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import {
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { spacing, useTheme } from '@/theme';

export const contentPadding = {
  paddingHorizontal: spacing.gutter,
  paddingTop: 4,
  paddingBottom: spacing.sectionGap,
};

/** Shows the spinner only for a pull, not for a refetch in the background. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );
}

/** The scrolling body of a screen, with the gutter and the gap between cards. */
export function ScrollContent({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentPadding, flexGrow: 1, gap: spacing.cardGap },
});
