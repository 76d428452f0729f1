import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SoundOnlyLabel } from '@/components/viewer/SoundOnlyLabel';
import { Stimulus } from '@/components/viewer/Stimulus';
import { DEFAULT_LOOK } from '@/look/look';
import { isStimulusEnabled } from '@/stimulation/settings';
import { VIEWER_BACKGROUNDS } from '@/theme/colors';
import { Radius } from '@/theme/layout';

// The client's own look never leaves the client's device.
const PREVIEW_LOOK = { ...DEFAULT_LOOK, size: 'L' };

/** A small copy of the stimulus, driven by the run that the viewer reports. */
export function StimulusPreview({ session, settings, height = 44 }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!isStimulusEnabled(settings)) {
    return (
      <View style={[styles.strip, { height }]}>
        <SoundOnlyLabel color="accent" />
      </View>
    );
  }

  return (
    <View accessible aria-label={t('online:viewer.preview')} role="img" style={[styles.strip, { height }]}>
      <Stimulus look={PREVIEW_LOOK} session={session} />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  strip: {
    backgroundColor: VIEWER_BACKGROUNDS.dark,
    borderColor: theme.colors.divider,
    borderRadius: Radius.hero,
    borderWidth: 1,
  },
}));
