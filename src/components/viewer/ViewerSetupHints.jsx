import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SoundCheck } from '@/components/SoundCheck';
import { Text } from '@/components/Text';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

const MAX_PHONE_WIDTH = 500;
// Larger text would reach the stimulus on a small phone.
const TEXT_PROPS = { color: 'textSecondary', maxFontSizeMultiplier: 1.15, variant: 'caption' };

/** Shown until the first run. From then on the client sees only the light. */
export function ViewerSetupHints({ session, state }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const styles = useStyles();

  return (
    <View style={styles.hints}>
      {!state.message && width < Math.min(height, MAX_PHONE_WIDTH) && (
        <View style={styles.landscapeAdvice}>
          <Icon color="textSecondary" name={IconName.phoneRotateLandscape} size={20} />
          <Text {...TEXT_PROPS} style={styles.adviceText}>
            {t('client:viewer.landscapeAdvice')}
          </Text>
        </View>
      )}
      {state.audioStatus !== 'noHeadphones' && (
        <View style={styles.soundCheck}>
          <Text {...TEXT_PROPS} isCentered>
            {t('client:soundCheck.hint')}
          </Text>
          <SoundCheck onPlay={(side) => session.playSoundCheck(side)} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles({
  hints: { alignItems: 'center', gap: Spacing.xl },
  landscapeAdvice: { alignItems: 'center', flexDirection: 'row', gap: Spacing.sm, maxWidth: '100%' },
  adviceText: { flexShrink: 1 },
  soundCheck: { gap: Spacing.sm, maxWidth: 358, width: '100%' },
});
