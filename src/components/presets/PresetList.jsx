import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PresetResults } from '@/components/presets/PresetResults';
import { PresetStorageError } from '@/components/presets/PresetStorageError';
import { usePresetSearch } from '@/components/presets/usePresetSearch';
import { Spinner } from '@/components/Spinner';
import { TextField } from '@/components/TextField';
import { selectPresets, selectPresetsStatus } from '@/store/presetsSlice';
import { IconName } from '@/theme/icons';

/** The searchable list in each of its states, for the Presets screen and the picker. */
export function PresetList({ emptyAction, unreadableAction, renderRow }) {
  const { t } = useTranslation();
  const presets = useSelector(selectPresets);
  const status = useSelector(selectPresetsStatus);
  const { query, results, setQuery } = usePresetSearch(presets);
  const listRef = useRef(null);

  const changeQuery = (text) => {
    setQuery(text);
    listRef.current.scrollToOffset({ animated: false, offset: 0 });
  };

  if (status === 'loading') {
    return <Spinner style={styles.fill} />;
  }

  if (status !== 'loaded' || presets.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.fill}>
        {status === 'loaded' ? (
          <EmptyState
            icon={IconName.bookmarkOutline}
            message={t('presets:empty.message')}
            title={t('presets:empty.title')}
          >
            {emptyAction}
          </EmptyState>
        ) : (
          <PresetStorageError isUnreadable={status === 'unreadable'} unreadableAction={unreadableAction} />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      <TextField
        isLabelHidden
        action={
          query !== '' && (
            <IconButton
              color="textSecondary"
              icon={IconName.close}
              label={t('presets:clearSearch')}
              size={20}
              onPress={() => changeQuery('')}
            />
          )
        }
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        icon={IconName.magnify}
        label={t('presets:search')}
        placeholder={t('presets:search')}
        value={query}
        onChangeText={changeQuery}
      />
      <PresetResults listRef={listRef} presets={results} renderRow={renderRow} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
