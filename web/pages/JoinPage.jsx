import NetInfo from '@react-native-community/netinfo';
import { useSyncExternalStore } from 'react';

import { ClientFlow } from '@/components/client/ClientFlow';
import { useAdapters } from '@/services/AdaptersContext';
import { parseJoinCode } from '@/utils/joinLink';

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
  const joinCode = useSyncExternalStore(subscribeToFragment, () => parseJoinCode(PATHS.join + window.location.hash));

  return (
    <ClientFlow
      ViewerActions={ViewerActions}
      joinCode={joinCode}
      sendJoinRequest={(body) => sendJoinRequest(config.apiUrl, body)}
      onLanguageChange={changeSiteLanguage}
    />
  );
}
