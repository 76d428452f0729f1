import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { IconName } from '@/theme/icons';

const NOTICES = {
  mono: { icon: IconName.headphones, messageKey: 'client:viewer.audio.mono' },
  noHeadphones: { icon: IconName.headphonesOff, messageKey: 'client:viewer.audio.noHeadphones' },
};

/** Says why the client hears no left–right sound. Renders nothing while `audioStatus` is 'ok'. */
export function AudioNotice({ session, audioStatus }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const notice = NOTICES[audioStatus];

  if (audioStatus === 'blocked') {
    return (
      <Button
        icon={IconName.volumeHigh}
        style={styles.notice}
        title={t('client:viewer.audio.unlock')}
        onPress={() => session.unlockAudio()}
      />
    );
  }

  return notice ? <Notice isAnnounced icon={notice.icon} message={t(notice.messageKey)} style={styles.notice} /> : null;
}

const useStyles = makeStyles({ notice: { alignSelf: 'center', maxWidth: '100%' } });
