import { readFileSync } from 'node:fs';
import path from 'node:path';

import { startNode, waitForSuccess } from './commands';
import { APP_DIRECTORY, EXPO_CLI_PATH } from './paths';
import { createTemporaryDirectory } from './temporary-directory';

export interface PlatformExport {
  bundlePath: string;
  assetPaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Runs `expo export` on the production entry, and returns the files of each platform. */
export async function exportApp(exportArgs: string[]): Promise<Map<string, PlatformExport>> {
  const outputDirectory = createTemporaryDirectory();
  await waitForSuccess(
    startNode([EXPO_CLI_PATH, 'export', '--output-dir', outputDirectory, ...exportArgs], {
      cwd: APP_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );

  const { fileMetadata }: ExportMetadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  return new Map(
    Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => [
      platform,
      {
        bundlePath: path.join(outputDirectory, bundle),
        // Assets are named by content hash, so identical ones share a file.
        assetPaths: [...new Set(assets.map((asset) => path.join(outputDirectory, asset.path)))],
      },
    ]),
  );
}
