import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useMemo } from 'react';
import { useCurrentMember, useOrganization } from '@/contexts/MemberContext';
import { MemberProviders } from '@/contexts/MemberProviders';
import { useSession } from '@/contexts/SessionContext';
import { useDeviceNotifications } from '@/hooks/device/useDeviceNotifications';
import { useLiveUpdates } from '@/hooks/device/useLiveUpdates';
import { useOfflineData } from '@/hooks/device/useOfflineData';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { OrganizationSetupScreen } from '@/screens/organization/OrganizationSetupScreen';
import { useTheme } from '@/theme';
import { buildNavigationTheme } from '@/theme/libraryThemes';
import { featureRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({
  signInAccessory,
}: {
  signInAccessory?: ReactNode;
}): ReactNode {
  const { session } = useSession();
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);

  if (!session) {
    return (
      <NavigationContainer
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn">
            {() => <SignInScreen accessory={signInAccessory} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    );
  }
  return (
    <MemberProviders>
      <NavigationContainer
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <MemberStack />
        <BackgroundTasks />
      </NavigationContainer>
    </MemberProviders>
  );
}

function MemberStack(): ReactNode {
  const isAdmin = useCurrentMember().role === 'admin';
  const hasUnits = useOrganization().units.length > 0;
  return (
    <Stack.Navigator
      initialRouteName={isAdmin && !hasUnits ? 'OrganizationSetup' : 'Tabs'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="OrganizationSetup"
        component={OrganizationSetupScreen}
      />
      {Object.entries(featureRoutes).map(([name, { component, isModal }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootStackParamList}
          component={component as ComponentType}
          options={{ presentation: isModal ? 'modal' : undefined }}
        />
      ))}
    </Stack.Navigator>
  );
}

/** Runs while a member is signed in, whichever screen is open. */
function BackgroundTasks(): ReactNode {
  useOfflineData();
  useLiveUpdates();
  useDeviceNotifications();
  return null;
}
