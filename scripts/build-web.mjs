import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { root, run, whenChanged } from './cached.mjs';

const INPUTS = ['core', 'mobile', 'package-lock.json', 'scripts/build-web.mjs'];
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
// The best quality saves a further tenth and takes twenty times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

function precompress(folder) {
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const path = join(folder, name);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, BROTLI));
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

await whenChanged(INPUTS, 'dist/.web', () => {
  console.log('Building the app for the browser (about a minute)...');
  run('npx expo export --platform web --output-dir ../dist/web', {
    cwd: 'mobile',
    env: { NODE_ENV: 'production' },
  });
  precompress(join(root, 'dist/web'));
});
