import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconName } from '@/theme/icons';

/** `state` is the result of `getViewerState`. During a pause, pressing it prevents an automatic resume. */
export function PauseButton({ session, state }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPaused = state.isConnected && !state.isRunning;

  return (
    <Button
      color="text"
      icon={IconName.pause}
      style={styles.button}
      title={isPaused ? t('client:viewer.stayPaused') : t('client:viewer.pause')}
      variant="outline"
      onPress={() => session.pause()}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  button: { backgroundColor: theme.colors.background, borderColor: theme.colors.controlBorder, flexShrink: 1 },
}));
