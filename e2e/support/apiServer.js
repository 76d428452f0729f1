import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const DEFAULT_DATABASE_URL = 'postgresql:///evenside';
const STARTUP_TIMEOUT_MS = 90000;
const POLL_INTERVAL_MS = 100;

function runPython(pythonArguments, env) {
  return promisify(execFile)('uv', ['run', 'python', ...pythonArguments], { cwd: SERVER_DIRECTORY, env });
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');

  await once(server, 'listening');

  const { port } = server.address();

  await once(server.close(), 'close');

  return port;
}

// The same PostgreSQL server as in development, but never the same database.
function createTestDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);

  url.pathname = `/evenside_test_${randomBytes(6).toString('hex')}`;

  return url.href;
}

async function waitUntilHealthy(url, child, getOutput) {
  const deadlineMs = performance.now() + STARTUP_TIMEOUT_MS;

  while (child.exitCode === null && performance.now() < deadlineMs) {
    const response = await fetch(`${url}/health`).catch(() => null);

    if (response?.ok) {
      return;
    }

    await delay(POLL_INTERVAL_MS);
  }

  throw new Error(`The API at ${url} did not start (exit code ${child.exitCode}):\n${getOutput()}`);
}

/**
 * Starts the development API on a free port with a new database.
 *
 * @param {Record<string, string | number>} [settings] Environment variables, such as `HEARTBEAT_TIMEOUT_SECONDS`.
 * @returns The server. `kill()` sends SIGKILL, `start()` starts it again on the same port and database, and
 *   `dispose()` kills it and drops the database.
 */
export async function startApiServer(settings = {}) {
  // The server is started without `uv run`, which could not forward a SIGKILL to it.
  const { stdout: pythonPath } = await runPython(['-c', 'import sys; print(sys.executable, end="")']);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    BCRYPT_ROUNDS: 4,
    CORS_ORIGINS: `${process.env.E2E_PREVIEW_URL},${process.env.E2E_SITE_URL}`,
    DATABASE_URL: createTestDatabaseUrl(),
    DEV_HOST: '127.0.0.1',
    PORT: port,
    SITE_URL: process.env.E2E_SITE_URL,
    ...settings,
  };
  let child;
  let output = '';

  const getOutput = () => output;

  async function start() {
    child = spawn(pythonPath, ['-m', 'dev'], { cwd: SERVER_DIRECTORY, env });
    [child.stdout, child.stderr].forEach((stream) => stream.on('data', (chunk) => (output += chunk)));
    await waitUntilHealthy(url, child, getOutput);
  }

  async function kill() {
    if (child.exitCode === null && child.signalCode === null) {
      child.kill('SIGKILL');
      await once(child, 'close');
    }
  }

  async function dispose() {
    await kill();
    await runPython(['-m', 'dev.drop_database'], env);
  }

  try {
    await start();
  } catch (error) {
    // If PostgreSQL is unreachable the drop fails too, and the start-up error is the one to report.
    await Promise.allSettled([dispose()]);
    throw error;
  }

  return { url, port, dispose, getOutput, kill, start };
}
