// Writes the server's OpenAPI document and the app's API types. With --check, fails if either is stale instead.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/store/api/schema.d.ts';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const document = execFileSync('uv', ['run', '--directory', 'server', 'python', '-m', 'evenside.openapi'], {
  encoding: 'utf8',
});
const contentsByPath = {
  [DOCUMENT_PATH]: document,
  [TYPES_PATH]: await format(COMMENT_HEADER + astToString(await generateTypes(JSON.parse(document))), {
    ...(await resolveConfig(TYPES_PATH)),
    filepath: TYPES_PATH,
  }),
};

for (const [path, contents] of Object.entries(contentsByPath)) {
  if (!options.check) {
    writeFileSync(path, contents);
  } else if (!existsSync(path) || readFileSync(path, 'utf8') !== contents) {
    console.error(`${path} does not match the server's code. Run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}
