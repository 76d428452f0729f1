import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwatchPicker } from '@/components/viewer/SwatchPicker';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { LOOK_OPTIONS } from '@/look/look';
import { Spacing } from '@/theme/layout';

const OPTION_KEYS = {
  shape: { line: 'client:look.shapes.line', orb: 'client:look.shapes.orb', circle: 'client:look.shapes.circle' },
  background: { light: 'client:look.backgrounds.light', dark: 'client:look.backgrounds.dark' },
  size: { S: 'client:look.sizes.S', M: 'client:look.sizes.M', L: 'client:look.sizes.L' },
};

const BACKGROUND_MIN_WIDTH = 172;
const SIZE_LETTERS_MIN_WIDTH = 140;
const SIZE_WORDS_MIN_WIDTH = 200;

export function LookControls({ look, hasSaveFailed, onChange }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const styles = useStyles();

  const [shapeProps, backgroundProps, sizeProps] = ['shape', 'background', 'size'].map((field) => ({
    options: LOOK_OPTIONS[field].map((value) => ({ value, label: t(OPTION_KEYS[field][value]) })),
    value: look[field],
    onChange: (value) => onChange({ ...look, [field]: value }),
  }));
  const hasSizeWords = sizeProps.options.some(({ label }) => label.length > 1);

  return (
    <Card style={styles.card}>
      {hasSaveFailed && <Notice message={t('client:look.saveFailed')} variant="warning" />}
      <SegmentedControl isInline={isShortWindow} label={t('client:look.shape')} {...shapeProps} />
      <SwatchPicker
        label={t('client:look.color')}
        value={look.color}
        onChange={(color) => onChange({ ...look, color })}
      />
      <View style={styles.row}>
        <View style={[styles.field, { flexBasis: BACKGROUND_MIN_WIDTH * fontScale }]}>
          <SegmentedControl label={t('client:look.background')} {...backgroundProps} />
        </View>
        <View style={[styles.field, { flexBasis: hasSizeWords ? SIZE_WORDS_MIN_WIDTH : SIZE_LETTERS_MIN_WIDTH }]}>
          <SegmentedControl label={t('client:look.size')} {...sizeProps} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles({
  card: { gap: Spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.md },
  field: { flexGrow: 1, maxWidth: '100%' },
});
