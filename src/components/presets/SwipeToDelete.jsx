import { makeStyles } from '@rneui/themed';
import { createContext, memo, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { DirectionView } from '@/i18n/DirectionView';
import { useLanguage } from '@/i18n/useLanguage';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

// Swipeable is slow to render. Passing the row through a context lets a search replace it without that cost.
const RowContext = createContext(null);

/** Reveals Delete on a swipe toward the start edge, and hides it when the list reuses the row for another `itemId`. */
export function SwipeToDelete({ itemId, renderRow, onDelete, onPress }) {
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  useEffect(() => {
    swipeableRef.current.reset();
    setIsSwiped(false);
  }, [itemId]);

  const handleDelete = () => {
    swipeableRef.current.close();
    onDelete();
  };

  const row = renderRow({
    // Swipeable reports nothing when the system cancels a swipe. A row that receives a touch is closed.
    onTouchStart: () => setIsSwiped(false),
    // In a browser, releasing the mouse after a swipe also presses the row.
    onPress: () => !isSwiped && onPress(),
  });

  return (
    <RowContext value={{ handleDelete, isSwiped, row }}>
      <SwipeContainer swipeableRef={swipeableRef} onSwipedChange={setIsSwiped} />
    </RowContext>
  );
}

const SwipeContainer = memo(function SwipeContainer({ swipeableRef, onSwipedChange }) {
  const { direction } = useLanguage();
  const styles = useStyles();

  const renderAction = () => (
    <View style={styles.action}>
      <DeleteButton />
    </View>
  );

  return (
    // Swipeable takes its direction from I18nManager, which the native projects keep left-to-right.
    <DirectionView direction="ltr">
      <Swipeable
        ref={swipeableRef}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={direction === 'rtl' ? renderAction : undefined}
        renderRightActions={direction === 'ltr' ? renderAction : undefined}
        onSwipeableClose={() => onSwipedChange(false)}
        onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      >
        <DirectionView direction={direction} style={styles.row}>
          <Row />
        </DirectionView>
      </Swipeable>
    </DirectionView>
  );
});

function Row() {
  return use(RowContext).row;
}

// It exists only while it is visible, so that a keyboard or a screen reader cannot focus it behind the row.
function DeleteButton() {
  const { t } = useTranslation();
  const { handleDelete, isSwiped } = use(RowContext);
  const styles = useStyles();

  return (
    isSwiped && (
      <Touchable style={styles.deleteButton} onPress={handleDelete}>
        <Icon color="onPrimary" name={IconName.trashCanOutline} size={22} />
        <Text isCentered color="onPrimary" maxFontSizeMultiplier={1.2} variant="captionStrong">
          {t('presets:delete.action')}
        </Text>
      </Touchable>
    )
  );
}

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
