import { StyleSheet } from 'react-native';

import { DirectionView } from '@/i18n/DirectionView';
import { useLanguage } from '@/i18n/useLanguage';

/** Applies the current language's layout direction. Unlike I18nManager, this needs no restart. */
export function LanguageRoot({ children }) {
  const { code, direction } = useLanguage();

  return (
    <DirectionView direction={direction} lang={code} style={styles.root}>
      {children}
    </DirectionView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
