import { parse as parseProject } from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import plist from 'plist';
import { PNG } from 'pngjs';

import { listAttributeValues, parseXml } from '../parseXml.mjs';
import { listFiles, listLocales, readJson, readText, resolvePath } from '../repository.mjs';

const ASSET_CATALOG = 'ios/Evenside/Images.xcassets';

const projectText = readText('ios/Evenside.xcodeproj/project.pbxproj');
const { objects } = parseProject(projectText);
const infoPlist = plist.parse(readText('ios/Evenside/Info.plist'));
const fontPaths = listFiles('src/assets/fonts', /\.ttf$/);

const listObjects = (isa) => Object.values(objects).filter((object) => object.isa === isa);
const assertExists = (...segments) =>
  assert.ok(fs.existsSync(resolvePath(...segments)), `${path.join(...segments)} is missing`);

function listPhaseFiles(isa) {
  return listObjects(isa)[0]
    .files.map((id) => path.join('ios', objects[objects[id].fileRef].path))
    .sort();
}

describe('Xcode project', () => {
  it('defines every object id that it or its scheme refers to', () => {
    const scheme = parseXml('ios/Evenside.xcodeproj/xcshareddata/xcschemes/Evenside.xcscheme');
    const ids = [
      ...projectText.match(/\b[0-9A-F]{24}\b/g),
      ...listAttributeValues(scheme, 'BuildableReference', 'BlueprintIdentifier'),
    ];

    assert.deepEqual(
      ids.filter((id) => !objects[id]),
      [],
    );
  });

  it('refers only to files that exist or that pod install generates', () => {
    listObjects('PBXFileReference')
      .filter((reference) => reference.sourceTree === '<group>' && !reference.path.endsWith('.xcconfig'))
      .forEach((reference) => assertExists('ios', reference.path));
    assertExists(projectText.match(/scripts\/native\/[\w.]+/)[0]);
  });

  it('compiles every Swift file', () => {
    assert.deepEqual(listPhaseFiles('PBXSourcesBuildPhase'), listFiles('ios', /\.swift$/).sort());
  });

  it('bundles the assets, the launch screen, the privacy manifest and every font', () => {
    assert.deepEqual(listPhaseFiles('PBXResourcesBuildPhase'), [
      ASSET_CATALOG,
      'ios/Evenside/LaunchScreen.storyboard',
      'ios/Evenside/PrivacyInfo.xcprivacy',
      ...fontPaths,
    ]);
  });

  it('sets the bundle id, Info.plist and entitlements in each configuration', () => {
    const [target] = listObjects('PBXNativeTarget');

    for (const id of objects[target.buildConfigurationList].buildConfigurations) {
      const { buildSettings } = objects[id];

      assert.equal(buildSettings.PRODUCT_BUNDLE_IDENTIFIER, readJson('app.json').applicationId);
      assertExists('ios', buildSettings.INFOPLIST_FILE);
      assertExists('ios', buildSettings.CODE_SIGN_ENTITLEMENTS);
    }
  });
});

describe('Info.plist', () => {
  it('declares the text fonts and the icon font', () => {
    const iconFontPaths = listFiles('node_modules/@react-native-vector-icons/material-design-icons/fonts', /\.ttf$/);

    assert.deepEqual(
      infoPlist.UIAppFonts,
      [...fontPaths, ...iconFontPaths].map((fontPath) => path.basename(fontPath)),
    );
  });

  it('declares every locale', () => {
    assert.deepEqual(infoPlist.CFBundleLocalizations, listLocales());
  });

  it('declares background audio', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  });

  it('declares the URL scheme and the associated domain', () => {
    const entitlements = plist.parse(readText('ios/Evenside/Evenside.entitlements'));

    assert.deepEqual(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes, ['evenside']);
    assert.deepEqual(entitlements['com.apple.developer.associated-domains'], ['applinks:$(SITE_HOST)']);
  });

  // App Store Connect refuses a binary that links these APIs without a purpose string, even if it never calls them.
  it('has purpose strings only for the APIs that the storage, audio and share libraries link', () => {
    assert.deepEqual(
      Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
      ['NSFaceIDUsageDescription', 'NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'],
    );
  });

  it('has no exception from HTTPS', () => {
    assert.equal(infoPlist.NSAppTransportSecurity, undefined);
  });
});

describe('asset catalog', () => {
  it('contains every image that it lists', () => {
    for (const contentsPath of listFiles(ASSET_CATALOG, /^Contents\.json$/)) {
      readJson(contentsPath).images?.forEach(({ filename }) => assertExists(path.dirname(contentsPath), filename));
    }
  });

  it('contains the image and the color of the launch screen', () => {
    const storyboard = parseXml('ios/Evenside/LaunchScreen.storyboard');

    assertExists(ASSET_CATALOG, `${listAttributeValues(storyboard, 'imageView', 'image')[0]}.imageset`);
    assertExists(ASSET_CATALOG, `${listAttributeValues(storyboard, 'color', 'name')[0]}.colorset`);
  });

  it('has a 1024 px icon without the alpha channel that the App Store rejects', () => {
    const { width, height, alpha } = PNG.sync.read(
      fs.readFileSync(resolvePath(ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png')),
    );

    assert.deepEqual({ width, height, alpha }, { width: 1024, height: 1024, alpha: false });
  });
});
