import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export interface ScreenHeaderProps {
  /** `tab` has a large title, `detail` a back button and `modal` a close button. */
  kind?: 'tab' | 'detail' | 'modal';
  title: string;
  subtitle?: string;
  /** Icon buttons or a badge. */
  actions?: ReactNode;
  /** Replaces going back, also by Android's back button, for a screen with steps. Null removes the button. */
  onBack?: (() => void) | null;
}

export function ScreenHeader({
  kind = 'detail',
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        if (!navigation.isFocused()) return false;
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [navigation, onBack]);

  return (
    <Row style={styles.header}>
      {kind !== 'tab' && onBack !== null && (
        <IconButton
          icon={kind === 'modal' ? 'x' : 'arrow-left'}
          label={kind === 'modal' ? t('common.close') : t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <Column gap={0} isFlexible>
        <AppText
          role="heading"
          variant={kind === 'tab' ? 'title' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="small"
            color="secondaryText"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions && <Row gap={8}>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: 16,
    paddingBottom: 8,
  },
});
