import { useDispatch } from 'react-redux';

import { LanguagePicker } from '@/components/LanguagePicker';
import { useLanguage } from '@/i18n/useLanguage';
import { changeLanguage } from '@/store/languageThunks';

/** The LanguagePicker, bound to the store. */
export function AppLanguagePicker({ variant }) {
  const dispatch = useDispatch();
  const { code } = useLanguage();

  return (
    <LanguagePicker
      value={code}
      variant={variant}
      onChange={(languageCode) => dispatch(changeLanguage(languageCode))}
    />
  );
}
