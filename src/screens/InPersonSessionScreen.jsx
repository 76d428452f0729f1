import { InPersonPanel } from '@/components/session/InPersonPanel';
import { useLocalSession } from '@/hooks/useLocalSession';

export function InPersonSessionScreen() {
  const session = useLocalSession();

  return session && <InPersonPanel session={session} />;
}
