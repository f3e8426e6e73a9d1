import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const root = dirname(
  createRequire(import.meta.url).resolve('live-video-meeting/package.json')
);

/** A file that ships with the package, from source and from the build alike. */
export function packagePath(...parts: string[]): string {
  return join(root, ...parts);
}

/** The built entry of the child process whose source is `<name>.child.ts`. */
export function childPath(name: string): string {
  return packagePath('dist/server', `${name}.child.js`);
}
