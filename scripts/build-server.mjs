import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root, whenChanged } from './cached.mjs';

await whenChanged(
  ['core', 'server/src', 'scripts/build-server.mjs'],
  'dist/.server',
  async () => {
    rmSync(join(root, 'dist/server'), { recursive: true, force: true });
    await build({
      absWorkingDir: root,
      // Each `*.child.ts` is the entry of a child process.
      entryPoints: ['server/src/cli.ts', 'server/src/**/*.child.ts'],
      entryNames: '[name]',
      outdir: 'dist/server',
      bundle: true,
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      sourcemap: true,
      packages: 'external',
      alias: {
        '@lvm/core': './core/src/index.ts',
        '@lvm/core/days': './core/src/days.ts',
        '@lvm/core/wire': './core/src/wire/index.ts',
      },
    });
  }
);
