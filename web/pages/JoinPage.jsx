import NetInfo from '@react-native-community/netinfo';
import { useMemo, useSyncExternalStore } from 'react';

import { ClientFlow } from '@/components/client/ClientFlow';
import { useAdapters } from '@/services/AdaptersContext';
import { parseJoinLink } from '@/utils/joinLink';

import { SiteFooter } from '../components/SiteFooter';
import { ViewerActions } from '../components/ViewerActions';
import { changeSiteLanguage } from '../language';
import { PATHS } from '../paths';
import { sendJoinRequest } from '../sendJoinRequest';

// Only isConnected is used. The reachability check would poll the site.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribeToFragment(listener) {
  window.addEventListener('hashchange', listener);

  return () => window.removeEventListener('hashchange', listener);
}

export function JoinPage() {
  const { config } = useAdapters();
  const fragment = useSyncExternalStore(subscribeToFragment, () => window.location.hash);
  const link = useMemo(() => parseJoinLink(PATHS.join + fragment), [fragment]);

  return (
    <ClientFlow
      ViewerActions={ViewerActions}
      joinFooter={<SiteFooter paths={[PATHS.privacy, PATHS.terms]} />}
      link={link}
      sendJoinRequest={(body) => sendJoinRequest(config.apiUrl, body)}
      onLanguageChange={changeSiteLanguage}
    />
  );
}
