import { useEffect, useEffectEvent, useState } from 'react';

import { useViewerConnection } from '@/components/client/useViewerConnection';
import { getViewerState } from '@/components/viewer/viewerState';
import { JoinScreen } from '@/screens/JoinScreen';

/**
 * Join, Look settings and Viewer. It needs neither the store nor a navigator, so the site mounts it too.
 *
 * @param {object} props
 * @param {string} [props.joinCode] The code of the link that opened the flow. It never joins by itself.
 * @param {boolean} [props.isLinkIncomplete] The flow was opened by a link whose code is cut off.
 * @param {(body: object) => Promise<object>} props.sendJoinRequest `POST /sessions/join`. Rejects with an `ApiError`.
 * @param {import('react').ReactNode} [props.joinFooter]
 * @param {Function} [props.ViewerActions] A component for the Viewer's top bar. It receives `session` and `canPause`.
 * @param {() => void} [props.onExit] Adds a Back button to Join.
 */
export function ClientFlow({
  joinCode: linkJoinCode,
  sendJoinRequest,
  isLinkIncomplete,
  joinFooter,
  ViewerActions,
  onExit,
  onJoined,
  onLanguageChange,
}) {
  const { viewer, isJoining, error, setError, join, close } = useViewerConnection({ sendJoinRequest, onJoined });
  const [joinCode, setJoinCode] = useState(linkJoinCode);

  // A link that arrives during a session must not interrupt it.
  const openLink = useEffectEvent((newJoinCode) => {
    setJoinCode(newJoinCode);

    if (!viewer || getViewerState(viewer.session.getSnapshot()).isDisconnected) {
      close();
      setError(isLinkIncomplete ? { errorCode: 'incomplete_link' } : null);
    }
  });

  useEffect(() => {
    openLink(linkJoinCode);
  }, [isLinkIncomplete, linkJoinCode]);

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
