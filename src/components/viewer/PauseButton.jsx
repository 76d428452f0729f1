import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconName } from '@/theme/icons';

/** With `isPaused`, pressing it prevents an automatic resume. */
export function PauseButton({ session, isCompact, isPaused }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Button
      color="text"
      icon={IconName.pause}
      isCompact={isCompact}
      style={styles.button}
      title={isPaused ? t('client:viewer.stayPaused') : t('client:viewer.pause')}
      variant="outline"
      onPress={() => session.pause()}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  button: { backgroundColor: theme.colors.background, borderColor: theme.colors.controlBorder },
}));
