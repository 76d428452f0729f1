import { makeStyles } from '@rneui/themed';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSessionSnapshot } from '@/hooks/useSessionSnapshot';
import { IconName } from '@/theme/icons';
import { CONTROL_HEIGHT, Radius, Spacing } from '@/theme/layout';

const DEFAULT_HEIGHT = 88;

/** Start and Stop are one element, so that a screen reader's focus stays on it. Stop acts on touch-down. */
export function RunButton({ session, isCompact, height = isCompact ? CONTROL_HEIGHT : DEFAULT_HEIGHT }) {
  const { t } = useTranslation();
  const { canStart, isRunInProgress } = useSessionSnapshot(session);
  const styles = useStyles();
  // True when the current press began on Stop or on a disabled Start. Its release must not start a run.
  const isReleaseIgnoredRef = useRef(false);

  const handlePressDown = () => {
    const snapshot = session.getSnapshot();

    isReleaseIgnoredRef.current = !snapshot.canStart;

    if (snapshot.isRunInProgress) {
      session.stop();
    }
  };

  // For a touch, onPressIn comes late, comes again when the finger re-enters, and does not come while another finger
  // holds a slider. It is used for key presses only, which have no `touches`.
  const handlePressIn = ({ nativeEvent }) => {
    if (!nativeEvent.touches) {
      handlePressDown();
    }
  };

  // A screen reader sends only this event.
  const handlePress = () => {
    if (session.getSnapshot().isRunInProgress) {
      session.stop();
    } else if (!isReleaseIgnoredRef.current) {
      session.start();
    }

    isReleaseIgnoredRef.current = false;
  };

  return (
    <Touchable
      isDisabled={!isRunInProgress && !canStart}
      style={[styles.button, { height }, isCompact && styles.compactButton, isRunInProgress && styles.stopButton]}
      onPointerDown={handlePressDown}
      onPress={handlePress}
      onPressIn={handlePressIn}
      onTouchStart={handlePressDown}
    >
      <Icon color="onPrimary" name={isRunInProgress ? IconName.stop : IconName.play} size={isCompact ? 20 : 32} />
      <Text color="onPrimary" maxFontSizeMultiplier={1.4} selectable={false} variant={isCompact ? 'label' : 'title'}>
        {isRunInProgress ? t('session:run.stop') : t('session:run.start')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  button: {
    alignItems: 'center',
    backgroundColor: theme.colors.primary,
    borderRadius: Radius.hero,
    flexDirection: 'row',
    gap: Spacing.sm,
    justifyContent: 'center',
  },
  compactButton: { borderRadius: Radius.control, paddingHorizontal: Spacing.xl },
  stopButton: { backgroundColor: theme.colors.danger },
}));
