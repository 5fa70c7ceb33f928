import { useIsFocused } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, type Theme, useStyles } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ScrollContent } from './ScrollContent';
import { recordSheetDismissal } from './sheetDismissal';
import { ToastHost } from './ToastHost';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling and padding to its child, which is a virtualized list. */
  hasList?: boolean;
}

/** A bottom sheet. It is open while it is mounted and its screen is focused. */
export function Sheet({
  title,
  onClose,
  footer,
  hasList,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // A tapped notification can open another screen, which a native modal would cover.
  const isFocused = useIsFocused();
  const [translateY] = useState(() => new Animated.Value(80));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  useEffect(() => {
    // KeyboardAvoidingView does not see a keyboard that opened before it mounted.
    Keyboard.dismiss();
    return recordSheetDismissal;
  }, []);

  /** A tap that hides the keyboard must not also discard the typed text. */
  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={{ flexGrow: hasList ? 0 : 1, minHeight: insets.top + 80 }}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={handleBackdropPress}
            style={StyleSheet.absoluteFill}
          />
          <ToastHost />
        </View>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            hasList && styles.fullHeight,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          {hasList ? children : <ScrollContent>{children}</ScrollContent>}
          {footer && (
            <Column style={[styles.footer, hasList && styles.listFooter]}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    fullHeight: { flex: 1 },
    header: {
      paddingHorizontal: spacing.gutter,
      paddingTop: 16,
      paddingBottom: 8,
    },
    footer: {
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.gutter,
    },
    listFooter: {
      paddingTop: spacing.cardGap,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  });
