import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage, LANGUAGES } from '@/i18n/languages';
import { IconName } from '@/theme/icons';

import { Card } from './Card';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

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
        <Card isList aria-label={t('common:language')} role="radiogroup">
          {LANGUAGES.map(({ code, name }) => (
            <ListRow
              key={code}
              accessibilityLanguage={code}
              aria-checked={code === value}
              role="radio"
              title={name}
              trailing={code === value && <Icon color="primary" name={IconName.checkCircle} />}
              onPress={() => selectLanguage(code)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
