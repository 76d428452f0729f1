import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { renderAsync, waitFor } from '@testing-library/react-native';

import { AppProviders } from '@/AppProviders';
import { initAppI18n } from '@/i18n/initAppI18n';
import { ROUTES } from '@/navigation/routes';
import { paywallOpened, signedIn } from '@/store/accountSlice';
import { createStore } from '@/store/createStore';

import { createFakeAdapters } from './fakeAdapters';
import { createSignInResponse, installFakeApi } from './fakeApi';

const Stack = createStackNavigator();
const TEST_ROUTE = 'Test';

const EmptyScreen = () => null;

/** Creates the app's real store, waits until it has loaded, and signs in unless `isSignedIn` is false. */
export async function createTestStore({ adapters = createFakeAdapters(), isSignedIn = true, entitlement } = {}) {
  const { store, persistor } = createStore(adapters);

  initAppI18n();
  await new Promise((resolve) => persistor.subscribe(() => persistor.getState().bootstrapped && resolve()));

  if (isSignedIn) {
    store.dispatch(signedIn(createSignInResponse(entitlement).data));
    store.dispatch(paywallOpened());
  }

  return { store, persistor };
}

/**
 * Renders one screen or component inside the app's providers, in a stack above Home. Every route of the app is an
 * empty screen there, so assert on `navigationRef.getCurrentRoute()`. Takes the options of `renderApp`, and `params`.
 *
 * @param ui An element, or a screen component, which receives `navigation` and `route`.
 */
export async function renderWithProviders(
  ui,
  { adapters: adapterOverrides, params, responses, ...signInOptions } = {},
) {
  const adapters = { ...createFakeAdapters(), ...adapterOverrides };
  const fakeApi = installFakeApi(responses);
  const { store } = await createTestStore({ adapters, ...signInOptions });
  const navigationRef = createNavigationContainerRef();
  const TestScreen = typeof ui === 'function' ? ui : () => ui;
  const onTransitionEnd = jest.fn();

  await renderAsync(
    <AppProviders adapters={adapters} store={store}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: ROUTES.HOME }, { name: TEST_ROUTE, params }] }}
      >
        <Stack.Navigator
          screenListeners={{ transitionEnd: onTransitionEnd }}
          screenOptions={{ animation: 'none', headerShown: false }}
        >
          {Object.values(ROUTES).map((name) => (
            <Stack.Screen key={name} component={EmptyScreen} name={name} />
          ))}
          <Stack.Screen component={TestScreen} name={TEST_ROUTE} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  // The stack opens its cards two animation frames after it mounts, which must happen inside act().
  await waitFor(() => expect(onTransitionEnd).toHaveBeenCalled(), { interval: 1 });

  return { adapters, fakeApi, navigationRef, store };
}
