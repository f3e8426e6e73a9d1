import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { root, run, whenChanged } from './cached.mjs';

const INPUTS = ['core', 'mobile', 'package-lock.json', 'scripts/build-web.mjs'];
/** What the app needs in order to open. */
const SHELL = /\.(js|css|html|ttf)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
// The best quality saves a further tenth and takes twenty times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

function addServiceWorker(folder) {
  // The other files have a hash in their names, so the browser's cache supplies them.
  const page = readFileSync(join(folder, 'index.html'));
  const digest = createHash('sha256').update(page).digest('hex');
  const files = readdirSync(folder, { recursive: true })
    .filter(name => SHELL.test(name))
    .map(name => ({
      url: `/${name.replaceAll(sep, '/')}`,
      revision: name === 'index.html' ? digest : null,
    }));
  return build({
    entryPoints: [join(root, 'mobile/serviceWorker.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(files) },
  });
}

function precompress(folder) {
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const path = join(folder, name);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, BROTLI));
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

await whenChanged(INPUTS, 'dist/.web', async () => {
  console.log('Building the app for the browser (about a minute)...');
  run('npx expo export --platform web --output-dir ../dist/web', {
    cwd: 'mobile',
    env: { NODE_ENV: 'production' },
  });
  await addServiceWorker(join(root, 'dist/web'));
  precompress(join(root, 'dist/web'));
});
