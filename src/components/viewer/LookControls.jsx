import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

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

export function LookControls({ look, hasSaveFailed, onChange }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const styles = useStyles();

  const [shapeProps, backgroundProps, sizeProps] = ['shape', 'background', 'size'].map((field) => ({
    isInline: isShortWindow,
    options: LOOK_OPTIONS[field].map((value) => ({ value, label: t(OPTION_KEYS[field][value]) })),
    value: look[field],
    onChange: (value) => onChange({ ...look, [field]: value }),
  }));

  return (
    <Card style={styles.card}>
      {hasSaveFailed && <Notice message={t('client:look.saveFailed')} variant="warning" />}
      <SegmentedControl label={t('client:look.shape')} {...shapeProps} />
      <SwatchPicker
        label={t('client:look.color')}
        value={look.color}
        onChange={(color) => onChange({ ...look, color })}
      />
      <SegmentedControl label={t('client:look.background')} {...backgroundProps} />
      <SegmentedControl label={t('client:look.size')} {...sizeProps} />
    </Card>
  );
}

const useStyles = makeStyles({ card: { gap: Spacing.md } });
