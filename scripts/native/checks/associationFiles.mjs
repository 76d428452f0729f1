import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { emitAssociationFiles } from '../associationFiles.mjs';

function readEmittedFile(expectedFileName) {
  const files = [];
  const plugin = emitAssociationFiles({ appleTeamId: 'A1B2C3D4E5', androidCertificateFingerprints: ['AB:CD'] });

  plugin.generateBundle.call({ emitFile: (file) => files.push(file) });

  return JSON.parse(files.find(({ fileName }) => fileName === expectedFileName).source);
}

describe('emitAssociationFiles', () => {
  it('associates only /join with the iOS app', () => {
    assert.deepEqual(readEmittedFile('.well-known/apple-app-site-association').applinks.details, [
      { appIDs: ['A1B2C3D4E5.app.evenside'], components: [{ '/': '/join' }] },
    ]);
  });

  it('names the Android app and its certificates', () => {
    assert.deepEqual(readEmittedFile('.well-known/assetlinks.json')[0].target, {
      namespace: 'android_app',
      package_name: 'app.evenside',
      sha256_cert_fingerprints: ['AB:CD'],
    });
  });
});
