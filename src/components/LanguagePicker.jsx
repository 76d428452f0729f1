import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Grid } from '@/components/Grid';
import { LanguageOption } from '@/components/LanguageOption';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { getLanguage, LANGUAGES } from '@/i18n/languages';
import { IconName } from '@/theme/icons';
import { Spacing } from '@/theme/layout';

// Two columns, which show every language without scrolling on most phones.
const OPTION_MIN_WIDTH = 150;

/** Opens the language list from a chip on the header, or with `variant="row"` from a settings row. */
export function LanguagePicker({ value, variant = 'onHeader', onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const currentName = getLanguage(value).name;

  const selectLanguage = (code) => {
    setIsOpen(false);
    onChange(code);
  };

  return (
    <>
      {variant === 'row' ? (
        <ListRow
          icon={IconName.translate}
          subtitle={currentName}
          title={t('common:language')}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Chip
          hasMenu
          aria-label={t('common:currentLanguage', { name: currentName })}
          icon={IconName.translate}
          label={currentName}
          variant={variant}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet isVisible={isOpen} title={t('common:language')} onClose={() => setIsOpen(false)}>
        <Grid
          aria-label={t('common:language')}
          minColumnWidth={OPTION_MIN_WIDTH}
          role="radiogroup"
          style={styles.options}
        >
          {LANGUAGES.map((language) => (
            <LanguageOption
              key={language.code}
              isSelected={language.code === value}
              language={language}
              onPress={() => selectLanguage(language.code)}
            />
          ))}
        </Grid>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: Spacing.sm, paddingTop: Spacing.xs } });
