import { ClosedState } from '@/components/online/ClosedState';
import { OnlinePanel } from '@/components/online/OnlinePanel';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { useTherapistSession } from '@/hooks/useTherapistSession';

function PanelOrClosedState({ onlineSession, session, onReturn }) {
  const { closeCode, connectionStatus } = useSessionSnapshot(session);

  return connectionStatus === 'closed' ? (
    <ClosedState closeCode={closeCode} sessionId={onlineSession.id} onReturn={onReturn} />
  ) : (
    <OnlinePanel onlineSession={onlineSession} session={session} />
  );
}

/** Connects to `onlineSession`, the API's record, and shows its panel until the server closes the connection. */
export function ControlledSession({ onlineSession, onReturn }) {
  const session = useTherapistSession(onlineSession.id);

  return session && <PanelOrClosedState onlineSession={onlineSession} session={session} onReturn={onReturn} />;
}
