import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppProviders } from '@/contexts/AppProviders';
import { MemberProviders } from '@/contexts/MemberProviders';
import { useSession } from '@/contexts/SessionContext';
import { saveSession } from '@/services/sessionStore';
import { createFakeServices } from './fakes';
import { FakeServer } from './fakeServer';
import { parseTime } from './fakeServer/builders';

const Stack = createNativeStackNavigator();

/** Starts fake timers at a Chicago time in 2027, and returns a fake server with a phone that talks to it. */
export function createTestContext(localTime = '01-08 06:00') {
  jest.useFakeTimers({
    now: new Date(parseTime(localTime)),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const server = new FakeServer();
  return { server, services: createFakeServices(server) };
}

function SessionGate({ children }) {
  return useSession().session ? (
    <MemberProviders>{children}</MemberProviders>
  ) : (
    <Text>Signed out</Text>
  );
}

/**
 * Renders one screen inside the real providers, above a screen that reads "Previous screen".
 * The returned `navigations` collects the `{ name, params }` of each route that the screen opens.
 */
export async function renderScreen(
  { server, services },
  component,
  { params = undefined, isSignedIn = true } = {},
) {
  if (isSignedIn)
    await saveSession(services, {
      token: `token-${server.member.id}`,
      memberId: server.member.id,
    });
  const navigations = [];
  const navigator = (
    <NavigationContainer
      initialState={{
        routes: [{ name: 'Previous' }, { name: 'Subject', params }],
      }}
      onUnhandledAction={({ payload }) =>
        navigations.push({ name: payload?.name, params: payload?.params })
      }
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous">
          {() => <Text>Previous screen</Text>}
        </Stack.Screen>
        <Stack.Screen name="Subject" component={component} />
      </Stack.Navigator>
    </NavigationContainer>
  );
  await renderAsync(
    <AppProviders services={services}>
      {isSignedIn ? <SessionGate>{navigator}</SessionGate> : navigator}
    </AppProviders>,
  );
  return { navigations };
}
