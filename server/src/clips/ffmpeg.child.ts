// Acts as `ffmpeg` or `ffprobe` on files in the current folder, with ffmpeg.wasm.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

interface Core {
  FS: {
    chdir(path: string): void;
    mkdir(path: string): void;
    readdir(path: string): string[];
    readFile(path: string): Uint8Array;
    writeFile(path: string, bytes: Uint8Array): void;
  };
  setLogger(log: (line: { type: string; message: string }) => void): void;
  exec(...args: string[]): number;
  ffprobe(...args: string[]): number;
}

const require = createRequire(import.meta.url);
const [tool, ...args] = process.argv.slice(2);
const inputs = args.filter((_, at) => args[at - 1] === '-i');

// The build is made for a web worker, and looks for its own address.
Object.assign(globalThis, { self: { location: { href: import.meta.url } } });
const load: (options: object) => Promise<Core> = require('@ffmpeg/core');
const core = await load({
  wasmBinary: readFileSync(require.resolve('@ffmpeg/core/wasm')),
});

core.setLogger(({ type, message }) => {
  process[type === 'stdout' ? 'stdout' : 'stderr'].write(`${message}\n`);
});
core.FS.mkdir('/clip');
core.FS.chdir('/clip');
for (const name of inputs) core.FS.writeFile(name, readFileSync(name));

// Its ffprobe leaves the status at -1 when all went well.
process.exitCode =
  tool === 'ffprobe' ? Math.max(0, core.ffprobe(...args)) : core.exec(...args);

for (const name of core.FS.readdir('.')) {
  if (name.startsWith('.') || inputs.includes(name)) continue;
  writeFileSync(name, core.FS.readFile(name));
}
