import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppProviders } from '@/contexts/AppProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/types';
import { fontAssets } from '@/theme/fonts';

interface AppProps {
  services: Services;
  /** Extra content for the Sign-in screen. */
  signInAccessory?: ReactNode;
}

void SplashScreen.preventAutoHideAsync();

export function App({ services, signInAccessory }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    ...fontAssets,
    ...Feather.font,
  });
  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError) && (
        <GestureHandlerRootView onLayout={SplashScreen.hide}>
          <RootNavigator signInAccessory={signInAccessory} />
        </GestureHandlerRootView>
      )}
    </AppProviders>
  );
}
