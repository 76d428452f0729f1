import { useEffect, useEffectEvent, useState } from 'react';

import { useViewerConnection } from '@/components/client/useViewerConnection';
import { getViewerState } from '@/components/viewer/viewerState';
import { JoinScreen } from '@/screens/JoinScreen';

/**
 * Join, Look settings and Viewer. It needs neither the store nor a navigator, so the site mounts it too.
 *
 * @param {object} props
 * @param {object} [props.link] From `parseJoinLink`, a new object each time a link is opened. It never joins by itself.
 * @param {(body: object) => Promise<object>} props.sendJoinRequest `POST /sessions/join`. Rejects with an `ApiError`.
 * @param {import('react').ReactNode} [props.joinFooter]
 * @param {Function} [props.ViewerActions] A component for the Viewer's top bar. It receives `session` and `canPause`.
 * @param {() => void} [props.onExit] Adds a Back button to Join.
 */
export function ClientFlow({ link, sendJoinRequest, joinFooter, ViewerActions, onExit, onJoined, onLanguageChange }) {
  const { viewer, isJoining, error, setError, join, close } = useViewerConnection({ sendJoinRequest, onJoined });
  const [joinCode, setJoinCode] = useState(link?.joinCode);

  // A link that arrives during a session must not interrupt it.
  const openLink = useEffectEvent((openedLink) => {
    setJoinCode(openedLink?.joinCode);

    if (!viewer || getViewerState(viewer.session.getSnapshot()).isDisconnected) {
      close();
      setError(openedLink?.isIncomplete ? { errorCode: 'incomplete_link' } : null);
    }
  });

  useEffect(() => {
    openLink(link);
  }, [link]);

  function leaveSession() {
    viewer.session.leave();
    close();
  }

  function closeEndedSession() {
    if (joinCode === viewer.joinDetails.joinCode) {
      setJoinCode(null);
    }

    close();
  }

  if (viewer) {
    return (
      <viewer.ViewerScreen
        Actions={ViewerActions}
        rejoin={{ isJoining, error, start: () => join(viewer.joinDetails) }}
        session={viewer.session}
        storedLook={viewer.storedLook}
        onClose={closeEndedSession}
        onLanguageChange={onLanguageChange}
        onLeave={leaveSession}
      />
    );
  }

  return (
    <JoinScreen
      error={error}
      footer={joinFooter}
      isJoining={isJoining}
      joinCode={joinCode}
      onBack={onExit}
      onErrorChange={setError}
      onJoin={join}
      onJoinCodeChange={setJoinCode}
      onLanguageChange={onLanguageChange}
    />
  );
}
