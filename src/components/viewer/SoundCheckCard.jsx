import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SoundCheck } from '@/components/SoundCheck';
import { Text } from '@/components/Text';
import { AudioNotice } from '@/components/viewer/AudioNotice';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { isActivePhase } from '@/stimulation/runState';
import { Spacing } from '@/theme/layout';

/** The sound check of a viewer or local session. Disabled during a run, when the session would ignore it. */
export function SoundCheckCard({ session }) {
  const { t } = useTranslation();
  const { audioStatus, phase } = useSessionSnapshot(session);
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <Text variant="label">{t('client:soundCheck.title')}</Text>
      {audioStatus === 'noHeadphones' ? (
        <AudioNotice audioStatus={audioStatus} session={session} />
      ) : (
        <SoundCheck isDisabled={isActivePhase(phase)} onPlay={(side) => session.playSoundCheck(side)} />
      )}
    </Card>
  );
}

const useStyles = makeStyles({ card: { gap: Spacing.md } });
