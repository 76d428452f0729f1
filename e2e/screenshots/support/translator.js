import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_DIRECTORY = path.resolve(__dirname, '../../../src/i18n/locales');

/** Returns i18next's `t` for every namespace of `language`. It throws for an unknown key. */
export function createTranslator(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const namespaces = readdirSync(directory).map((fileName) => [
    path.basename(fileName, '.json'),
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
  ]);

  return createInstance().init({
    interpolation: { escapeValue: false },
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    parseMissingKeyHandler(key) {
      throw new Error(`The translation key ${key} does not exist in language ${language}`);
    },
  });
}
