import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_RESOURCES } from '@/i18n/appResources';
import { LANGUAGES } from '@/i18n/languages';

const LOCALES_DIRECTORY = path.join(__dirname, 'locales');
const SOURCE_DIRECTORIES = [path.join(__dirname, '..'), path.join(__dirname, '../../web')];
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

function listNamespaces(language) {
  return readdirSync(path.join(LOCALES_DIRECTORY, language)).map((fileName) => path.basename(fileName, '.json'));
}

function flattenMessages(messages, prefix) {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

/** Returns a map from 'namespace:dotted.key' to its message. */
function readMessages(language) {
  return new Map(
    listNamespaces(language).flatMap((namespace) =>
      flattenMessages(require(`./locales/${language}/${namespace}.json`), `${namespace}:`),
    ),
  );
}

function findKeysInSource(directory) {
  const keyPattern = new RegExp(
    `(?<=['"])(${listNamespaces('en').join('|')}):[\\w.-]+(?=['"])|(?<=\\bt\\(')[^']+`,
    'g',
  );

  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.jsx?$/.test(fileName))
    .flatMap((fileName) => readFileSync(path.join(directory, fileName), 'utf8').match(keyPattern) ?? []);
}

const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');

/** Lists a message's placeholders. A plural form that stands for a single count may spell that count out. */
function listRequiredPlaceholders(message, key, pluralRules) {
  const category = key.match(PLURAL_SUFFIX_PATTERN)?.[1];
  const isCountOptional =
    category && SAMPLE_COUNTS.filter((count) => pluralRules.select(count) === category).length === 1;
  const placeholders = [...new Set(message.match(/{{.*?}}|<\/?\w+>/g))].sort();

  return placeholders.filter((placeholder) => !(isCountOptional && /^{{count\b/.test(placeholder)));
}

const englishMessages = readMessages('en');
const englishKeys = [...englishMessages.keys()];

describe('source code', () => {
  const usedKeys = SOURCE_DIRECTORIES.flatMap(findKeysInSource);
  const definedKeys = englishKeys.map(removePluralSuffix);

  it('uses only keys that exist', () => {
    expect(usedKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
  });

  it('uses every key', () => {
    expect(definedKeys.filter((key) => !usedKeys.includes(key))).toEqual([]);
  });
});

const appNamespaces = [...new Set(findKeysInSource(SOURCE_DIRECTORIES[0]).map((key) => key.split(':')[0]))].sort();

describe.each(LANGUAGES.map(({ code }) => code))('%s', (language) => {
  const messages = readMessages(language);
  const pluralRules = new Intl.PluralRules(language);
  const { pluralCategories } = pluralRules.resolvedOptions();
  const expectedKeys = new Set(
    englishKeys.flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => `${removePluralSuffix(key)}_${category}`)
        : key,
    ),
  );

  it('is bundled in the app by `npm run generate:translations`', () => {
    expect(Object.keys(APP_RESOURCES[language] ?? {})).toEqual(appNamespaces);
  });

  it('has a message for every key and CLDR plural form', () => {
    expect([...expectedKeys].filter((key) => !messages.get(key)?.trim())).toEqual([]);
  });

  it('has no other key', () => {
    expect([...messages.keys()].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  it('keeps the placeholders of the English messages', () => {
    const mismatches = [...messages].filter(([key, message]) => {
      const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? message;
      const [actual, expected] = [message, englishMessage].map((text) =>
        listRequiredPlaceholders(text, key, pluralRules),
      );

      return actual.join() !== expected.join();
    });

    expect(mismatches).toEqual([]);
  });
});
