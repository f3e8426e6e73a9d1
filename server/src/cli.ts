#!/usr/bin/env node
import { readConfig } from './platform/config';
import { startServer } from './server';

const server = await startServer(readConfig(process.env));
console.log(`Live Video Meeting is ready at ${server.url}`);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close());
}
