import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ROUTES } from '@/navigation/routes';
import { paywallOpened, selectIsPaywallPending } from '@/store/accountSlice';

/** Opens the Paywall above the calling screen, once, after a sign-in without an active entitlement. */
export function usePaywallAfterSignIn() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isPaywallPending = useSelector(selectIsPaywallPending);

  useEffect(() => {
    if (isPaywallPending) {
      navigation.navigate(ROUTES.PAYWALL);
      dispatch(paywallOpened());
    }
  }, [dispatch, isPaywallPending, navigation]);
}
