import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SignInNotice } from '@/components/account/SignInNotice';
import {
  AppText,
  Button,
  Column,
  FormField,
  Logo,
  Notice,
  ScreenFrame,
  ScrollContent,
  TextField,
} from '@/components/common';
import { useServices } from '@/contexts/ServicesContext';
import { useUnsentPunchCount } from '@/hooks/device/useUnsentPunchCount';
import { useSignIn } from '@/hooks/resources/useSignIn';
import { loadLastOrganizationCode } from '@/services/signIn';
import { spacing, type Theme, useStyles } from '@/theme';

export function SignInScreen({
  accessory,
}: {
  accessory?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const services = useServices();
  const unsentPunchCount = useUnsentPunchCount();
  const { openPage, retryStep, pendingAction, error } = useSignIn();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { organizationCode: '' },
  });

  useEffect(() => {
    void loadLastOrganizationCode(services).then(
      (organizationCode) => organizationCode && reset({ organizationCode }),
    );
  }, [services, reset]);

  function startSignIn(organizationCode?: string): void {
    Keyboard.dismiss();
    if (!pendingAction) openPage(organizationCode);
  }

  const submitCode = handleSubmit(({ organizationCode }) =>
    startSignIn(organizationCode.trim()),
  );

  return (
    <ScreenFrame
      footer={
        <Button
          variant="link"
          label={t('account.signIn.createOrganization')}
          isLoading={pendingAction === 'createOrganization'}
          onPress={() => startSignIn()}
        />
      }
    >
      <ScrollContent>
        <Column justify="center" style={styles.content}>
          <Column align="center" gap={6} style={styles.brand}>
            <View style={styles.logo}>
              <Logo />
            </View>
            <AppText role="heading" variant="display">
              {t('account.appName')}
            </AppText>
            <AppText color="secondaryText" align="center">
              {t('account.signIn.tagline')}
            </AppText>
          </Column>
          <FormField control={control} name="organizationCode" isRequired>
            {(field) => (
              <TextField
                label={t('account.signIn.organizationCode')}
                icon="hash"
                autoCapitalize="characters"
                autoCorrect={false}
                maxLength={64}
                returnKeyType="go"
                onSubmitEditing={submitCode}
                {...field}
              />
            )}
          </FormField>
          <Button
            label={t('account.signIn.submit')}
            isLoading={pendingAction === 'signIn'}
            onPress={submitCode}
          />
          <SignInNotice error={error} onRetry={retryStep} />
          {unsentPunchCount > 0 && (
            <Notice
              tone="amber"
              icon="upload-cloud"
              text={t('account.signIn.unsentPunches', {
                count: unsentPunchCount,
              })}
            />
          )}
        </Column>
        {accessory}
      </ScrollContent>
    </ScreenFrame>
  );
}

const createStyles = ({ tones }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingTop: spacing.sectionGap },
    brand: { marginBottom: 28 },
    logo: {
      marginBottom: 12,
      borderRadius: 26,
      boxShadow: `0 10px 28px ${tones.blue.fill}`,
    },
  });
