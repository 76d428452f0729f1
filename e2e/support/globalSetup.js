import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startApiServer } from './apiServer';
import { buildForProduction } from './viteBuild';

async function serveDirectory(outputDirectory) {
  const { preview } = await import('vite');

  await mkdir(outputDirectory);

  const server = await preview({
    configFile: false,
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port: 0 },
  });

  return { outputDirectory, url: `http://127.0.0.1:${server.httpServer.address().port}`, close: () => server.close() };
}

/** Builds and serves the preview and the site, and starts the API. Workers read the addresses from `process.env`. */
export default async function setUpRun() {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'evenside-e2e-'));
  const preview = await serveDirectory(path.join(runDirectory, 'preview'));
  const site = await serveDirectory(path.join(runDirectory, 'site'));
  let apiServer;

  async function tearDownRun() {
    await Promise.all([apiServer?.dispose(), preview.close(), site.close()]);
    await rm(runDirectory, { force: true, recursive: true });
  }

  try {
    process.env.E2E_PREVIEW_URL = preview.url;
    process.env.E2E_SITE_URL = site.url;
    apiServer = await startApiServer();
    process.env.E2E_API_URL = apiServer.url;

    const builds = [
      buildForProduction('dev/preview/vite.config.mjs', preview.outputDirectory),
      buildForProduction('web/vite.config.mjs', site.outputDirectory),
    ];

    // Both builds must have exited before a failure removes their output directory.
    await Promise.allSettled(builds);
    await Promise.all(builds);
  } catch (error) {
    await tearDownRun();
    throw error;
  }

  return tearDownRun;
}
