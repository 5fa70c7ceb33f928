import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SetupStep } from '@/components/organization/SetupStep';
import {
  buildInitialValues,
  type SetupValues,
  toOrganizationSetup,
} from '@/components/organization/setupValues';
import { useDisplaySettings } from '@/contexts/DisplaySettingsContext';
import { useOrganization } from '@/contexts/MemberContext';
import { useSetUpOrganization } from '@/hooks/resources/useOrganizationSettings';
import type { ScreenProps } from '@/navigation/types';

// Each step is a screen of its own stack, so that Android back and the iOS swipe return to the previous one.
const Stack = createNativeStackNavigator<{
  SetupStep: { stepIndex: number };
}>();

export function OrganizationSetupScreen({
  navigation,
}: ScreenProps<'OrganizationSetup'>): ReactNode {
  const { t } = useTranslation();
  const organization = useOrganization();
  const { deviceTimeZone } = useDisplaySettings();
  const mutation = useSetUpOrganization();
  const form = useForm({
    defaultValues: buildInitialValues(t, organization, deviceTimeZone),
  });

  function finishSetup(values: SetupValues): void {
    mutation.mutate(toOrganizationSetup(values), {
      onSuccess: () =>
        navigation.reset({
          index: 1,
          routes: [{ name: 'Tabs' }, { name: 'AdminHome' }],
        }),
    });
  }

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="SetupStep"
          initialParams={{ stepIndex: 0 }}
          getId={({ params }) => String(params.stepIndex)}
        >
          {({ navigation: stepNavigation, route: { params } }) => (
            <SetupStep
              stepIndex={params.stepIndex}
              mutation={mutation}
              onNext={() =>
                stepNavigation.navigate('SetupStep', {
                  stepIndex: params.stepIndex + 1,
                })
              }
              onFinish={finishSetup}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </FormProvider>
  );
}
