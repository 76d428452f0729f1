import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconName } from '@/theme/icons';

/** `state` is the result of `getViewerState`. During a pause, pressing it prevents an automatic resume. */
export function PauseButton({ session, state }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPaused = state.isConnected && !state.isRunning;
  // Also called on touch-down: there is no press event while another finger rests on the screen.
  const pauseRun = () => session.pause();

  return (
    <Button
      color="text"
      icon={IconName.pause}
      style={styles.button}
      title={isPaused ? t('client:viewer.stayPaused') : t('client:viewer.pause')}
      variant="outline"
      onPointerDown={pauseRun}
      onPress={pauseRun}
      onTouchStart={pauseRun}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  button: { backgroundColor: theme.colors.background, borderColor: theme.colors.controlBorder, flexShrink: 1 },
}));
