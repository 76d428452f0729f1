import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useIsReduceMotionEnabled } from '@/hooks/useIsReduceMotionEnabled';
import { useLanguage } from '@/i18n/useLanguage';
import { NavigatorLayout } from '@/navigation/NavigatorLayout';
import { ROUTES } from '@/navigation/routes';
import { useNavigationTheme } from '@/navigation/useNavigationTheme';
import { ClientScreen } from '@/screens/ClientScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { InPersonSessionScreen } from '@/screens/InPersonSessionScreen';
import { OnlineSessionScreen } from '@/screens/OnlineSessionScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PresetEditorScreen } from '@/screens/PresetEditorScreen';
import { PresetsScreen } from '@/screens/PresetsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import { selectIsClientDevice, selectIsSignedIn } from '@/store/accountSlice';

const Stack = createStackNavigator();

// flex keeps a card at the height of the window, so that only its content scrolls.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// A drag on a slider near the screen's edge must not leave a session.
const SESSION_OPTIONS = { gestureEnabled: false };

const renderLayout = (props) => <NavigatorLayout {...props} />;

export function RootNavigator() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const isClientDevice = useSelector(selectIsClientDevice);
  const { direction } = useLanguage();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const theme = useNavigationTheme();
  const [initialState] = useState(() =>
    isClientDevice
      ? { routes: [{ name: isSignedIn ? ROUTES.HOME : ROUTES.WELCOME }, { name: ROUTES.CLIENT }] }
      : undefined,
  );

  return (
    <NavigationContainer
      direction={direction}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      theme={theme}
    >
      <Stack.Navigator
        layout={renderLayout}
        screenOptions={{ ...SCREEN_OPTIONS, animation: isReduceMotionEnabled ? 'none' : undefined }}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen component={HomeScreen} name={ROUTES.HOME} />
            <Stack.Screen component={PaywallScreen} name={ROUTES.PAYWALL} />
            <Stack.Screen component={InPersonSessionScreen} name={ROUTES.IN_PERSON_SESSION} options={SESSION_OPTIONS} />
            <Stack.Screen component={OnlineSessionScreen} name={ROUTES.ONLINE_SESSION} options={SESSION_OPTIONS} />
            <Stack.Screen component={PresetsScreen} name={ROUTES.PRESETS} />
            <Stack.Screen component={PresetEditorScreen} name={ROUTES.PRESET_EDITOR} />
            <Stack.Screen component={SettingsScreen} name={ROUTES.SETTINGS} />
          </>
        ) : (
          <Stack.Screen component={WelcomeScreen} name={ROUTES.WELCOME} options={{ animationTypeForReplace: 'pop' }} />
        )}
        <Stack.Screen component={ClientScreen} name={ROUTES.CLIENT} options={SESSION_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
