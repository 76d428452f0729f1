// Starts the API, Metro, the preview and the site. If one of them exits, the others are stopped.
import concurrently from 'concurrently';
import { fileURLToPath } from 'node:url';

const PORTS = { api: 8000, metro: 8081, preview: 5173, site: 5174 };

const host = process.env.DEV_HOST || '127.0.0.1';
const getUrl = (name, hostname = host) => `http://${hostname}:${PORTS[name]}`;
const corsOrigins = [host, 'localhost'].flatMap((hostname) => [getUrl('preview', hostname), getUrl('site', hostname)]);

function createViteCommand(name, configPath) {
  return {
    name,
    command: `vite --config ${configPath} --host ${host} --port ${PORTS[name]} --strictPort --logLevel warn`,
  };
}

console.log(`
  App preview   ${getUrl('preview')}
  Public site   ${getUrl('site')}
  API           ${getUrl('api')}
  Metro         ${getUrl('metro')}

  Sign in as active@example.com, trial@example.com or expired@example.com, with the code 123456.
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'uv run --directory server python -m dev', env: { PORT: PORTS.api } },
    { name: 'metro', command: `react-native start --host ${host} --port ${PORTS.metro} --no-interactive` },
    createViteCommand('preview', 'dev/preview/vite.config.mjs'),
    createViteCommand('site', 'web/vite.config.mjs'),
  ].map(({ env, ...command }) => ({
    ...command,
    env: {
      API_URL: getUrl('api'),
      CORS_ORIGINS: corsOrigins.join(','),
      DEV_HOST: host,
      SITE_URL: getUrl('site'),
      ...env,
    },
  })),
  { cwd: fileURLToPath(new URL('..', import.meta.url)), killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

// concurrently has already printed the failed command and its exit code.
await result.catch(() => {
  process.exitCode = 1;
});
