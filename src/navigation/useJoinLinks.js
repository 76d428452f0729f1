import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { cancelConfirmation } from '@/confirm/requestConfirmation';
import { ROUTES } from '@/navigation/routes';
import { showToast } from '@/toast/showToast';
import { parseJoinLink } from '@/utils/joinLink';

// Also matches a link whose code a messenger cut off. Join then asks for the username and password.
const JOIN_PATH_PATTERN = /\/join\/?([?#%]|$)/i;

/** Opens Join for a join link that launched the app or that arrives while it runs. */
export function useJoinLinks({ navigation, isTherapistSessionOpen }) {
  const { t } = useTranslation();

  const openLink = useEffectEvent((url) => {
    if (!url || !JOIN_PATH_PATTERN.test(url)) {
      return;
    }

    if (isTherapistSessionOpen) {
      showToast(t('account:joinLinkIgnored'), 'info');
    } else {
      // The dialog belongs to the screen that Join covers.
      cancelConfirmation();
      navigation.navigate(ROUTES.CLIENT, parseJoinLink(url));
    }
  });

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));

    Linking.getInitialURL().then((url) => openLink(url));

    return () => subscription.remove();
  }, []);
}
