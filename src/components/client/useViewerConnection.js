import { useEffect, useRef, useState } from 'react';

import { loadLook } from '@/look/lookStorage';
import { createViewerSession } from '@/realtime/viewerSession';
import { useAdapters } from '@/services/AdaptersContext';
import { getClientDeviceId } from '@/services/clientDeviceId';

// A separate chunk on the site, so that the Join form does not wait for Reanimated.
const loadViewerScreen = () => import('@/screens/ViewerScreen');

/**
 * Owns the viewer session from the Join tap until `close` or unmount. `viewer` is null until a join has succeeded, and
 * then `{ session, joinDetails, storedLook, ViewerScreen }`.
 */
export function useViewerConnection({ sendJoinRequest, onJoined }) {
  const adapters = useAdapters();
  const sessionRef = useRef(null);
  const [viewer, setViewer] = useState(null);
  const [isJoining, setIsJoining] = useState(false);
  const [error, setError] = useState(null);

  function disposeSession() {
    sessionRef.current?.dispose();
    sessionRef.current = null;
  }

  useEffect(() => {
    // A failure here is reported by `join`, which loads the module again.
    loadViewerScreen().catch(() => {});

    return disposeSession;
  }, []);

  async function join(joinDetails) {
    if (isJoining) {
      return;
    }

    // Created before the first await, because a browser allows sound only from a user gesture.
    sessionRef.current ??= createViewerSession({ adapters });

    const session = sessionRef.current;

    setError(null);
    setIsJoining(true);

    try {
      // Connecting waits for the screen, so that no sound can play without its Pause button.
      const [lease, storedLook, { ViewerScreen }] = await Promise.all([
        getClientDeviceId().then((clientDeviceId) => sendJoinRequest({ ...joinDetails, clientDeviceId })),
        loadLook(),
        loadViewerScreen(),
      ]);

      if (sessionRef.current === session) {
        session.connect(lease);
        setViewer({ session, joinDetails, storedLook, ViewerScreen });
        onJoined?.();
      }
    } catch (joinError) {
      // A failed import has no errorCode.
      setError({ errorCode: 'viewer_unavailable', ...joinError, receivedAtMs: Date.now() });

      if (!viewer) {
        disposeSession();
      }
    } finally {
      setIsJoining(false);
    }
  }

  function close() {
    disposeSession();
    setViewer(null);
    setError(null);
  }

  return { viewer, isJoining, error, setError, join, close };
}
