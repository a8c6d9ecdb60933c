// Rewrites the OpenAPI document from the server's code, and the app's types from that document.
// With --check, it also fails if either file was stale.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import generateTypes, { astToString } from 'openapi-typescript';

import { exitWithError, startPython, waitForSuccess } from './lib/commands';
import { APP_DIRECTORY, SERVER_DIRECTORY } from './lib/paths';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const SCHEMA_PATH = path.join(APP_DIRECTORY, 'api/schema.d.ts');
const SCHEMA_HEADER = '// Generated from back-end/openapi.json by `npm run generate:api`.\n\n';

function readGeneratedFiles(): string {
  return [OPENAPI_PATH, SCHEMA_PATH]
    .filter(existsSync)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('');
}

const previousContents = readGeneratedFiles();

await waitForSuccess(startPython(['-m', 'app.export_openapi']));
const schemaNodes = await generateTypes(pathToFileURL(OPENAPI_PATH));
writeFileSync(SCHEMA_PATH, SCHEMA_HEADER + astToString(schemaNodes));

if (process.argv.includes('--check') && readGeneratedFiles() !== previousContents) {
  exitWithError('openapi.json or schema.d.ts was stale. Both are now rewritten; commit them.');
}
