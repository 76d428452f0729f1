import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ClientFlow } from '@/components/client/ClientFlow';
import { ROUTES } from '@/navigation/routes';
import { clientDeviceChanged, selectIsSignedIn } from '@/store/accountSlice';
import { useJoinSessionMutation } from '@/store/api/sessionApi';
import { changeLanguage } from '@/store/languageThunks';

export function ClientScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  const [joinSession] = useJoinSessionMutation();

  // A therapist who tried the client's side and went back to Home opens on Home again.
  useEffect(() => {
    return isSignedIn ? navigation.addListener('beforeRemove', () => dispatch(clientDeviceChanged(false))) : undefined;
  }, [dispatch, isSignedIn, navigation]);

  function leaveScreen() {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      // A sign-in or sign-out has removed the screens below this one.
      navigation.replace(isSignedIn ? ROUTES.HOME : ROUTES.WELCOME);
    }
  }

  return (
    <ClientFlow
      link={route.params}
      sendJoinRequest={(joinRequest) => joinSession(joinRequest).unwrap()}
      onExit={leaveScreen}
      onJoined={() => dispatch(clientDeviceChanged(true))}
      onLanguageChange={(languageCode) => dispatch(changeLanguage(languageCode))}
    />
  );
}
