import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { InviteCard } from '@/components/online/InviteCard';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { IconName } from '@/theme/icons';
import { Radius, TOUCH_TARGET_SIZE } from '@/theme/layout';

const LABEL_MIN_WINDOW_WIDTH = 390;

/** The hero's button that shows the invite card in a sheet, once a client has joined. */
export function JoinDetailsButton({ details, replacement, isCompact, isDisabled }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  const label = t('online:invite.joinDetails');
  // During a run the status chip needs the room: a second row of chips would move the controls.
  const hasLabel = !isCompact && !isDisabled && width >= LABEL_MIN_WINDOW_WIDTH;
  const buttonProps = { isDisabled, onPress: () => setIsOpen(true) };

  return (
    <>
      {hasLabel ? (
        <Chip {...buttonProps} icon={IconName.qrcode} label={label} variant="onHeader" />
      ) : (
        <Touchable {...buttonProps} aria-label={label} style={styles.touchTarget}>
          <View style={styles.iconChip}>
            <Icon color="onHeader" name={IconName.qrcode} size={19} />
          </View>
        </Touchable>
      )}
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <InviteCard details={details} replacement={replacement} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  touchTarget: {
    borderRadius: Radius.pill,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
  },
  iconChip: {
    alignItems: 'center',
    backgroundColor: theme.colors.headerTint,
    borderRadius: Radius.pill,
    paddingVertical: 7,
  },
}));
