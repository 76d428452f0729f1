import { useSelector } from 'react-redux';

import { AccountSync } from '@/components/account/AccountSync';
import { EntitlementSync } from '@/components/subscription/EntitlementSync';
import { hasRoute, ROUTES } from '@/navigation/routes';
import { useJoinLinks } from '@/navigation/useJoinLinks';
import { selectIsSignedIn } from '@/store/accountSlice';

/** Hosts the background work that must know whether a session is open. */
export function NavigatorLayout({ state, navigation, children }) {
  const isSignedIn = useSelector(selectIsSignedIn);
  const isTherapistSessionOpen = hasRoute(state, ROUTES.IN_PERSON_SESSION) || hasRoute(state, ROUTES.ONLINE_SESSION);

  useJoinLinks({ navigation, isTherapistSessionOpen });

  return (
    <>
      {children}
      {isSignedIn && <AccountSync isSessionOpen={isTherapistSessionOpen || hasRoute(state, ROUTES.CLIENT)} />}
      {isSignedIn && <EntitlementSync />}
    </>
  );
}
