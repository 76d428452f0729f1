import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import metroConfig from '../../../metro.config.js';
import { resolvePath } from '../repository.mjs';

const isBlocked = (relativePath) =>
  metroConfig.resolver.blockList.some((pattern) => pattern.test(resolvePath(relativePath)));

describe("Metro's blockList", () => {
  for (const directory of ['server', 'server/.hypothesis/tmp', 'e2e/test-results/1', 'node_modules/.vite/site']) {
    it(`matches ${directory}`, () => assert.equal(isBlocked(directory), true));
  }

  for (const filePath of ['dev/index.js', 'node_modules/axios/dist/axios.js']) {
    it(`does not match ${filePath}`, () => assert.equal(isBlocked(filePath), false));
  }
});
