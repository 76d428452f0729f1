import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getReleaseErrors } from '../releaseSettings.mjs';

const DEPLOYMENT = {
  apiUrl: 'https://api.example.com',
  siteUrl: 'https://example.com',
  supportEmail: 'support@example.com',
};

function getIosErrors(overrides) {
  return getReleaseErrors({
    platform: 'ios',
    deployment: { ...DEPLOYMENT, ...overrides },
    environment: { SITE_HOST: 'example.com' },
  });
}

describe('getReleaseErrors', () => {
  it('accepts complete settings', () => {
    assert.deepEqual(getIosErrors({}), []);
  });

  for (const apiUrl of ['http://api.example.com', 'https://api.example.com/', 'https://api.evenside.example', '']) {
    it(`rejects apiUrl "${apiUrl}"`, () => {
      assert.deepEqual(getIosErrors({ apiUrl }), [
        `deployment.json: apiUrl must be your https:// origin without a path, got "${apiUrl}"`,
      ]);
    });
  }

  it('rejects the placeholder supportEmail', () => {
    assert.deepEqual(getIosErrors({ supportEmail: 'support@evenside.example' }), [
      'deployment.json: supportEmail must be your address, got "support@evenside.example"',
    ]);
  });

  it('rejects an iOS build whose siteUrl changed after pod install', () => {
    assert.deepEqual(getIosErrors({ siteUrl: 'https://example.org' }), [
      'SITE_HOST "example.com" does not match siteUrl: run pod install',
    ]);
  });

  it('names each missing Android signing variable', () => {
    const environment = { ANDROID_VERSION_CODE: '2', ANDROID_KEYSTORE_PATH: 'upload.jks', ANDROID_KEY_ALIAS: 'upload' };

    assert.deepEqual(getReleaseErrors({ platform: 'android', deployment: DEPLOYMENT, environment }), [
      'ANDROID_KEYSTORE_PASSWORD is not set',
      'ANDROID_KEY_PASSWORD is not set',
    ]);
  });
});
