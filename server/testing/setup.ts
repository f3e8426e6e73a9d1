import { execa } from 'execa';
import { findPostgres, startPostgres } from './postgres';

export default async function setup() {
  // Child processes run from the build.
  await execa('node', ['scripts/build-server.mjs'], { stdio: 'inherit' });
  if (process.env.TEST_POSTGRES_URL || !findPostgres()) return undefined;
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.stop;
}
