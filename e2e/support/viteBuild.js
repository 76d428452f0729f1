import { execFile } from 'node:child_process';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const LOCK_ERROR_MESSAGE = 'Found another Vite build process';
const LOCK_POLL_INTERVAL_MS = 3000;
const LOCK_TIMEOUT_MS = 300000;

/** Makes a production build. Vite allows one build of a config at a time, so this waits for another run's build. */
export async function buildForProduction(configPath, outputDirectory) {
  const deadlineMs = performance.now() + LOCK_TIMEOUT_MS;

  for (;;) {
    try {
      return await promisify(execFile)('npx', ['vite', 'build', '--config', configPath, '--outDir', outputDirectory], {
        cwd: PROJECT_DIRECTORY,
        env: { ...process.env, API_URL: process.env.E2E_API_URL, SITE_URL: process.env.E2E_SITE_URL },
      });
    } catch (error) {
      if (!error.message.includes(LOCK_ERROR_MESSAGE) || performance.now() > deadlineMs) {
        throw error;
      }
    }

    await delay(LOCK_POLL_INTERVAL_MS);
  }
}
