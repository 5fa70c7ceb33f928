import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, Icon, Touchable } from '@/components/common';
import { useWaitingRequestCount } from '@/hooks/resources/useRequestCounts';
import { type Theme, useStyles } from '@/theme';
import type { TabParamList } from './types';

const tabs = {
  Schedule: { icon: 'calendar', labelKey: 'common.tabs.schedule' },
  OpenShifts: { icon: 'plus-square', labelKey: 'common.tabs.openShifts' },
  Clock: { icon: 'clock', labelKey: 'common.tabs.clock' },
  Requests: { icon: 'inbox', labelKey: 'common.tabs.requests' },
  More: { icon: 'more-horizontal', labelKey: 'common.tabs.more' },
} as const;

/** Sizes each tab to its label, so that none is cut off on a narrow phone. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const waitingRequestCount = useWaitingRequestCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = tabs[route.name as keyof TabParamList];
        const label = t(labelKey);
        const count =
          route.name === 'Requests' ? waitingRequestCount : undefined;
        const color = index === state.index ? 'link' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            aria-label={
              count ? t('common.labelWithCount', { label, count }) : label
            }
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View>
              <Icon name={icon} size={24} color={color} />
              <View style={styles.count}>
                <CountBadge count={count} />
              </View>
            </View>
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: 4,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {
      flexGrow: 1,
      minWidth: 52,
      alignItems: 'center',
      gap: 4,
      paddingVertical: 10,
    },
    count: {
      position: 'absolute',
      top: -6,
      left: 15,
      width: 40,
      alignItems: 'flex-start',
    },
  });
