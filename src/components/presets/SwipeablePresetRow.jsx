import { mdiTrashCanOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { DirectionView } from '@/i18n/DirectionView';
import { useLanguage } from '@/i18n/useLanguage';
import { ROUTES } from '@/navigation/routes';
import { Spacing } from '@/theme/layout';

import { PresetRow } from './PresetRow';
import { useDeletePreset } from './useDeletePreset';

/** A press opens the editor. A swipe toward the start edge, or a screen reader's action, offers Delete. */
export const SwipeablePresetRow = memo(function SwipeablePresetRow({ preset }) {
  const { t } = useTranslation();
  const { direction } = useLanguage();
  const navigation = useNavigation();
  const deletePreset = useDeletePreset();
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const handleDelete = () => {
    swipeableRef.current.close();
    deletePreset(preset);
  };

  // In a browser, releasing the mouse after a swipe also presses the row.
  const handlePress = () => !isSwiped && navigation.navigate(ROUTES.PRESET_EDITOR, { presetId: preset.id });

  // The button exists only while it is visible, so that a keyboard or a screen reader cannot focus it behind the row.
  const renderDeleteAction = () => (
    <View style={styles.action}>
      {isSwiped && (
        <Touchable style={styles.deleteButton} onPress={handleDelete}>
          <Icon color="onPrimary" path={mdiTrashCanOutline} size={22} />
          <Text isCentered color="onPrimary" maxFontSizeMultiplier={1.2} variant="captionStrong">
            {t('presets:delete.action')}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    // Swipeable takes its direction from I18nManager, which the native projects keep left-to-right.
    <DirectionView direction="ltr">
      <Swipeable
        ref={swipeableRef}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={direction === 'rtl' ? renderDeleteAction : undefined}
        renderRightActions={direction === 'ltr' ? renderDeleteAction : undefined}
        onSwipeableClose={() => setIsSwiped(false)}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      >
        <DirectionView direction={direction} style={styles.row}>
          <PresetRow
            accessibilityActions={[{ name: 'delete', label: t('presets:delete.action') }]}
            preset={preset}
            onAccessibilityAction={handleDelete}
            onPress={handlePress}
          />
        </DirectionView>
      </Swipeable>
    </DirectionView>
  );
});

const useStyles = makeStyles((theme) => ({
  row: { backgroundColor: theme.colors.surface },
  action: { width: 108 },
  deleteButton: {
    alignItems: 'center',
    backgroundColor: theme.colors.danger,
    flex: 1,
    justifyContent: 'center',
    padding: Spacing.xs,
  },
}));
