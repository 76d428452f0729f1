import { readJson } from './repository.mjs';

/** Vite plugin that emits the files with which iOS and Android verify that the site's join link may open the app. */
export function emitAssociationFiles(deployment = readJson('deployment.json')) {
  const app = readJson('app.json');
  const contentsByFileName = {
    '.well-known/apple-app-site-association': {
      applinks: {
        details: [{ appIDs: [`${deployment.appleTeamId}.${app.applicationId}`], components: [{ '/': '/join' }] }],
      },
    },
    '.well-known/assetlinks.json': [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: app.applicationId,
          sha256_cert_fingerprints: deployment.androidCertificateFingerprints,
        },
      },
    ],
  };

  return {
    name: 'evenside:association-files',
    generateBundle() {
      for (const [fileName, contents] of Object.entries(contentsByFileName)) {
        this.emitFile({ type: 'asset', fileName, source: JSON.stringify(contents, null, 2) });
      }
    },
  };
}
