import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { listAttributeValues, parseXml } from '../parseXml.mjs';
import { listFiles, listLocales, readJson, readText, resolvePath } from '../repository.mjs';

const MAIN_DIRECTORY = 'android/app/src/main';
const AUDIO_API_SOURCES = 'node_modules/react-native-audio-api/android/src/main/java';
const REACT_NATIVE_SOURCES = 'node_modules/react-native/ReactAndroid/src/main/java';

const { applicationId } = readJson('app.json');
const buildScript = readText('android/app/build.gradle');
const manifest = parseXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

function listDefinedResources() {
  return listFiles(`${MAIN_DIRECTORY}/res`, /\.xml$/).flatMap((filePath) => {
    const [type] = path.basename(path.dirname(filePath)).split('-');

    if (type !== 'values') {
      return [`@${type}/${path.parse(filePath).name}`];
    }

    return ['color', 'string', 'style'].flatMap((tagName) =>
      listAttributeValues(parseXml(filePath), tagName, 'name').map((name) => `@${tagName}/${name}`),
    );
  });
}

function hasKotlinSource(className) {
  const classPath = `${className.replace(/^\./, `${applicationId}.`).replaceAll('.', '/')}.kt`;

  return [`${MAIN_DIRECTORY}/java`, AUDIO_API_SOURCES].some((directory) =>
    fs.existsSync(resolvePath(directory, classPath)),
  );
}

describe('Android project', () => {
  it('uses the application id of app.json', () => {
    assert.equal(buildScript.match(/applicationId "(.+)"/)[1], applicationId);
  });

  it('refers only to repository files that exist', () => {
    const filePaths = buildScript.match(/(scripts|src)\/[\w./]+|\w+\.json(?=")/g);

    assert.deepEqual(
      filePaths.filter((filePath) => !fs.existsSync(resolvePath(filePath))),
      [],
    );
  });

  it('defines every resource that it refers to', () => {
    const definedResources = listDefinedResources();
    const references = listFiles(MAIN_DIRECTORY, /\.xml$/).flatMap(
      (filePath) => readText(filePath).match(/@\w+\/\w+/g) ?? [],
    );

    assert.deepEqual(
      references.filter((reference) => !definedResources.includes(reference)),
      [],
    );
  });

  it('enables the pointer events through which a second finger reaches Stop', () => {
    const [flagsPath] = listFiles(REACT_NATIVE_SOURCES, /^ReactFeatureFlags\.kt$/);
    const [applicationPath] = listFiles(MAIN_DIRECTORY, /^MainApplication\.kt$/);

    assert.match(readText(flagsPath), /public var dispatchPointerEvents/);
    assert.match(readText(applicationPath), /ReactFeatureFlags\.dispatchPointerEvents = true/);
  });

  it('declares every locale', () => {
    const localeConfig = parseXml(`${MAIN_DIRECTORY}/res/xml/locale_config.xml`);

    assert.deepEqual(listAttributeValues(localeConfig, 'locale', 'android:name'), listLocales());
  });
});

describe('AndroidManifest.xml', () => {
  it('names only classes that exist', () => {
    const classNames = ['application', 'activity', 'service', 'receiver'].flatMap((tagName) =>
      listAttributeValues(manifest, tagName, 'android:name'),
    );

    assert.deepEqual(
      classNames.filter((className) => !hasKotlinSource(className)),
      [],
    );
  });

  it('requests only install-time permissions', () => {
    const permissions = [...manifest.getElementsByTagName('uses-permission')]
      .filter((element) => element.getAttribute('tools:node') !== 'remove')
      .map((element) => element.getAttribute('android:name').replace('android.permission.', ''));

    assert.deepEqual(permissions, [
      'INTERNET',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  it('disables backups', () => {
    assert.deepEqual(listAttributeValues(manifest, 'application', 'android:allowBackup'), ['false']);
    assert.deepEqual(listAttributeValues(manifest, 'application', 'android:dataExtractionRules'), [
      '@xml/data_extraction_rules',
    ]);
  });

  it('declares both forms of the join link', () => {
    const links = [...manifest.getElementsByTagName('data')].map((element) =>
      ['scheme', 'host', 'path'].map((name) => element.getAttribute(`android:${name}`)),
    );

    assert.deepEqual(links, [
      ['https', '${siteHost}', '/join'],
      ['evenside', 'join', null],
    ]);
  });

  it("receives the broadcast that react-native-audio-api's notification button sends", () => {
    const [sourcePath] = listFiles(AUDIO_API_SOURCES, /^PlaybackNotification\.kt$/);
    const [, action] = readText(sourcePath).match(/MEDIA_BUTTON = "(.+)"/);
    const [receiver] = manifest.getElementsByTagName('receiver');

    assert.deepEqual(listAttributeValues(receiver, 'action', 'android:name'), [action]);
  });
});
