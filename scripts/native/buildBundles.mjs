// Builds both release bundles as Xcode and Gradle do, compiles them with Hermes and checks which modules they contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { PLATFORMS, readJson, resolvePath, runReactNative } from './repository.mjs';

const OUTPUT_DIRECTORY = resolvePath('dist/bundles');
const HERMESC_BY_HOST = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const HERMESC_PATH = resolvePath('node_modules/hermes-compiler/hermesc', HERMESC_BY_HOST[process.platform]);
const FORBIDDEN_SOURCE = /^(dev|web|test|e2e|node_modules\/(react-native-web|react-dom))\/|\.test\.jsx?$/;
const REQUIRED_SOURCES = ['index.js', 'src/App.jsx', 'modules/audio-route/index.js', 'modules/billing/index.js'];

function listSources(sourceMapPath) {
  return readJson(sourceMapPath).sources.map((source) =>
    path.relative(resolvePath(), resolvePath(source)).replaceAll(path.sep, '/'),
  );
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of PLATFORMS) {
  const [bundlePath, sourceMapPath, bytecodePath] = ['jsbundle', 'map', 'hbc'].map((extension) =>
    path.join(OUTPUT_DIRECTORY, `${platform}.${extension}`),
  );

  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const sources = listSources(sourceMapPath);
  const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));

  assert.equal(missingSources.length, 0, `The ${platform} bundle lacks ${missingSources.join(', ')}`);
  assert.equal(forbiddenSources.length, 0, `The ${platform} bundle contains ${forbiddenSources.join(', ')}`);

  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], { stdio: 'inherit' });

  const sizeMib = fs.statSync(bytecodePath).size / 2 ** 20;

  console.log(`${platform}: ${sources.length} modules, ${sizeMib.toFixed(2)} MiB of Hermes bytecode`);
}
