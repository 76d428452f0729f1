import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const GENERATED_DIRECTORIES = ['build', 'Pods', '.cxx', '.gradle'];

export const PLATFORMS = ['ios', 'android'];

export const resolvePath = (...segments) => path.resolve(REPOSITORY_ROOT, ...segments);
export const readText = (filePath) => fs.readFileSync(resolvePath(filePath), 'utf8');
export const readJson = (filePath) => JSON.parse(readText(filePath));

/** Lists the files under `directory` whose name matches `pattern`. By default it skips build output. */
export function listFiles(directory, pattern, skippedDirectories = GENERATED_DIRECTORIES) {
  return fs.readdirSync(resolvePath(directory), { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);

    if (entry.isDirectory()) {
      return skippedDirectories.includes(entry.name) ? [] : listFiles(entryPath, pattern, skippedDirectories);
    }

    return pattern.test(entry.name) ? [entryPath] : [];
  });
}

/** Runs React Native's CLI and returns its standard output. Throws on a non-zero exit code. */
export function runReactNative(args) {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** The app's language codes in alphabetical order. */
export function listLocales() {
  return readText('src/i18n/languages.js')
    .match(/(?<=code: ')[\w-]+/g)
    .sort();
}
