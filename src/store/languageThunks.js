import i18next from 'i18next';

import { selectIsSignedIn } from '@/store/accountSlice';
import { accountApi } from '@/store/api/accountApi';
import { languageSelected, selectLanguageCode } from '@/store/languageSlice';

export function applyStoredLanguage() {
  return async (_dispatch, getState) => {
    const languageCode = selectLanguageCode(getState());

    if (languageCode) {
      await i18next.changeLanguage(languageCode);
    }
  };
}

/** Changes this device's language at once, also offline. The account's `locale` follows if the server is reachable. */
export function changeLanguage(languageCode) {
  return (dispatch, getState) => {
    dispatch(languageSelected(languageCode));
    dispatch(applyStoredLanguage());

    if (selectIsSignedIn(getState())) {
      dispatch(accountApi.endpoints.updateAccount.initiate({ locale: languageCode }, { track: false }));
    }
  };
}
