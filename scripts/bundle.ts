import { mkdirSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { BUNDLES, PLATFORMS, reactNative } from './releaseBundles';

if (!process.env.LIMPIDA_SERVER_URL) {
  process.env.LIMPIDA_SERVER_URL = 'https://server.invalid';
  console.log(
    'LIMPIDA_SERVER_URL is not set, so these bundles are for checking and reach no server.',
  );
}

for (const platform of PLATFORMS) {
  const bundle = BUNDLES[platform];
  mkdirSync(dirname(bundle), { recursive: true });
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--config=metro.release.config.js',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${dirname(bundle)}`,
    ...process.argv.slice(2),
  );
  console.log(`${bundle}: ${(statSync(bundle).size / 1e6).toFixed(2)} MB`);
}
