import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Text } from '@/components/Text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { Spacing } from '@/theme/layout';

/** Scrolls by itself, so that the dialog's buttons stay visible. A divider shows that there is more to read. */
export function DialogText({ title, message }) {
  const isNarrowWindow = useIsNarrowWindow();
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;

  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      style={[styles.scrollView, isOverflowing && styles.overflowing]}
      tabIndex={isOverflowing ? 0 : undefined}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <Text role="heading" variant={isNarrowWindow ? 'subheading' : 'heading'}>
        {title}
      </Text>
      {!!message && (
        <Text color="textSecondary" variant={isNarrowWindow ? 'caption' : 'body'}>
          {message}
        </Text>
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles((theme) => ({
  scrollView: { flexGrow: 0 },
  overflowing: { borderBottomColor: theme.colors.controlBorder, borderBottomWidth: 1 },
  content: { gap: Spacing.sm, padding: Spacing.xs },
}));
