import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { LanguagePicker } from '@/components/LanguagePicker';
import { SoundCheck } from '@/components/SoundCheck';
import { Text } from '@/components/Text';
import { AudioNotice } from '@/components/viewer/AudioNotice';
import { useLanguage } from '@/i18n/useLanguage';
import { Spacing } from '@/theme/layout';

/** The sound check and the language, below the look in Look settings. */
export function ViewerPreferences({ session, audioStatus, onLanguageChange }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();

  return (
    <>
      <Card style={styles.card}>
        <Text variant="label">{t('client:soundCheck.title')}</Text>
        <AudioNotice audioStatus={audioStatus} session={session} />
        {audioStatus !== 'noHeadphones' && <SoundCheck onPlay={(side) => session.playSoundCheck(side)} />}
      </Card>
      <Card isList>
        <LanguagePicker value={language.code} variant="row" onChange={onLanguageChange} />
      </Card>
    </>
  );
}

const useStyles = makeStyles({ card: { gap: Spacing.md } });
