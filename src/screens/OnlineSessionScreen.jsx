import { ControlledSession } from '@/components/online/ControlledSession';
import { OpeningState } from '@/components/online/OpeningState';
import { useOnlineSessionRequest } from '@/hooks/useOnlineSessionRequest';

/** Creates an online session, or with the route parameter `isReturning` takes control of the open one. */
export function OnlineSessionScreen({ route }) {
  const { error, isReturning, onlineSession, retryRequest, returnToSession } = useOnlineSessionRequest(
    route.params?.isReturning,
  );

  return onlineSession ? (
    <ControlledSession onlineSession={onlineSession} onReturn={returnToSession} />
  ) : (
    <OpeningState error={error} isReturning={isReturning} onRetry={retryRequest} onReturn={returnToSession} />
  );
}
