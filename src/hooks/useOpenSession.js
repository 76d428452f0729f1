import { useNavigation } from '@react-navigation/native';

import { useRequireEntitlement } from '@/hooks/useRequireEntitlement';

/** Returns a function that opens the session screen `routeName` if the account is entitled. */
export function useOpenSession() {
  const navigation = useNavigation();
  const requireEntitlement = useRequireEntitlement();

  return (routeName) => requireEntitlement(() => navigation.navigate(routeName));
}
