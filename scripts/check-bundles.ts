// Exports the production entry for both platforms, and fails if a bundle holds development code.
import { readFileSync } from 'node:fs';

import { exitWithError } from './lib/commands';
import { exportApp } from './lib/export-app';

const ENTRY_SOURCE = '/front-end/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/front-end\/(dev|test)\/|^\/front-end\/.*\/__tests__\//;

const exportsByPlatform = await exportApp([
  '--platform=ios',
  '--platform=android',
  '--source-maps',
]);

for (const [platform, { bundlePath }] of exportsByPlatform) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  // The pattern below would match nothing if the source map had another path format.
  if (!sources.includes(ENTRY_SOURCE)) {
    exitWithError(`${platform}: the source map must list ${ENTRY_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    exitWithError(`${platform}: the bundle holds ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or from tests.`);
}
