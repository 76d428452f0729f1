import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { isEntitled } from '@/entitlement/cache';
import { ROUTES } from '@/navigation/routes';
import { checkEntitlement } from '@/store/entitlementThunks';
import { showToast } from '@/toast/showToast';

/**
 * Returns a function that calls `onEntitled` if the account may open a session, and otherwise shows the Paywall or a
 * message. This is the app's only check.
 */
export function useRequireEntitlement() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return async (onEntitled) => {
    const status = await dispatch(checkEntitlement());

    // The user may have left the screen while the server was asked.
    if (!navigation.isFocused()) {
      return;
    }

    if (isEntitled(status)) {
      onEntitled();
    } else if (status === 'unverified') {
      showToast(t('paywall:notices.checkFailed'), 'warning');
    } else {
      navigation.navigate(ROUTES.PAYWALL);
    }
  };
}
