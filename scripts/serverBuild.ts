import { nodeFileTrace } from '@vercel/nft';
import { build } from 'esbuild';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { FONTS_FOLDER, MIGRATIONS_FOLDER } from '../server/folders';

const ROOT = join(__dirname, '..');
const PROGRAMS = ['main', 'migrate', 'reconcile'];

/** Writes a folder that needs only Node: the three programs and the files that they load. */
export async function buildServer(destination: string) {
  // Packages are traced from inside the checkout, where they can be found.
  const staging = await mkdtemp(join(ROOT, 'node_modules/.server-build-'));
  await build({
    entryPoints: PROGRAMS.map(name => join(ROOT, `server/${name}.ts`)),
    outdir: staging,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
  });
  const { fileList } = await nodeFileTrace(
    PROGRAMS.map(name => join(staging, `${name}.js`)),
    { base: ROOT },
  );

  await rm(destination, { recursive: true, force: true });
  await cp(staging, join(destination, 'bin'), { recursive: true });
  await rm(staging, { recursive: true });
  await cp(MIGRATIONS_FOLDER, join(destination, 'bin/migrations'), {
    recursive: true,
  });
  await cp(FONTS_FOLDER, join(destination, 'assets/fonts'), {
    recursive: true,
  });
  for (const file of fileList) {
    if (/^node_modules[\\/][^.]/.test(file))
      await cp(join(ROOT, file), join(destination, file));
  }
}
