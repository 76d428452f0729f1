// Xcode and Gradle run this before a release build: node validateRelease.mjs <ios|android>
import { getReleaseErrors } from './releaseSettings.mjs';
import { readJson } from './repository.mjs';

const deployment = readJson('deployment.json');

for (const error of getReleaseErrors({ platform: process.argv[2], deployment, environment: process.env })) {
  // Xcode shows lines with this prefix in its issue navigator.
  console.error(`error: ${error}`);
  process.exitCode = 1;
}
