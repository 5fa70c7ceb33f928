import { type ReactNode, useEffect, useId, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentToast } from '@/contexts/ToastContext';
import { radii, spacing, useTheme } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

// A native modal covers the root view, so the focused screen and each sheet mount a host. The latest one draws.
let hostIds: string[] = [];
const listeners = new Set<() => void>();

function setHostIds(ids: string[]): void {
  hostIds = ids;
  listeners.forEach((notify) => notify());
}

function subscribeToHosts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Draws the current toast at the bottom of its parent. */
export function ToastHost(): ReactNode {
  const { colors } = useTheme();
  const toast = useCurrentToast();
  const hostId = useId();
  const isTopHost = useSyncExternalStore(
    subscribeToHosts,
    () => hostIds.at(-1) === hostId,
  );

  useEffect(() => {
    setHostIds([...hostIds, hostId]);
    return () => setHostIds(hostIds.filter((id) => id !== hostId));
  }, [hostId]);

  if (!toast || !isTopHost) return null;
  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <Row gap={10}>
        <Icon
          name={toast.kind === 'success' ? 'check-circle' : 'alert-circle'}
          color="background"
        />
        <AppText
          variant="small"
          weight="medium"
          color="background"
          maxFontSizeMultiplier={1.4}
        >
          {toast.message}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.cardGap,
    padding: 14,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
});
