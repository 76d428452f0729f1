import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { IconName } from '@/theme/icons';
import { Radius, Spacing } from '@/theme/layout';

// Keys are indexes, so that a search updates the mounted rows instead of mounting new ones.
const getRowKey = (_preset, index) => String(index);

/** A virtualized list whose rows together form one card. */
export const PresetResults = memo(function PresetResults({ listRef, presets, renderRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasResults = presets.length > 0;

  useAnnouncement(!hasResults && t('presets:noResults.title'));

  const renderItem = ({ item, index }) => (
    <View style={[styles.cell, index === 0 && styles.firstCell, index === presets.length - 1 && styles.lastCell]}>
      {renderRow(item)}
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      <Icon color="textSecondary" name={IconName.lockOutline} size={14} />
      <Text color="textSecondary" style={styles.footerText} variant="caption">
        {t('presets:deviceOnly')}
      </Text>
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      ListEmptyComponent={
        <EmptyState
          icon={IconName.magnify}
          message={t('presets:noResults.message')}
          title={t('presets:noResults.title')}
        />
      }
      ListFooterComponent={hasResults ? footer : null}
      data={presets}
      keyExtractor={getRowKey}
      keyboardShouldPersistTaps="handled"
      renderItem={renderItem}
      style={styles.list}
      windowSize={3}
    />
  );
});

const useStyles = makeStyles((theme) => ({
  list: { borderRadius: Radius.card },
  cell: { backgroundColor: theme.colors.surface, overflow: 'hidden' },
  firstCell: { borderTopEndRadius: Radius.card, borderTopStartRadius: Radius.card },
  lastCell: { borderBottomEndRadius: Radius.card, borderBottomStartRadius: Radius.card },
  footer: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: Spacing.xs,
    justifyContent: 'center',
    padding: Spacing.md,
  },
  footerText: { flexShrink: 1 },
}));
