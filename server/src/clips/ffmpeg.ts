import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import which from 'which';
import { childPath } from '../platform/paths';
import { Resident } from './children';
import type { Ending, Launch } from './launcher.child';

type Tool = 'ffmpeg' | 'ffprobe';

/** The command that starts a tool. Both engines take the same arguments. */
export type Engine = (tool: Tool) => [string, ...string[]];

export const systemFfmpeg: Engine = tool => [tool];
export const wasmFfmpeg: Engine = tool => [
  process.execPath,
  childPath('ffmpeg'),
  tool,
];

export function hasSystemFfmpeg(path?: string): boolean {
  return ['ffmpeg', 'ffprobe'].every(tool =>
    which.sync(tool, { path, nothrow: true })
  );
}

/** Production does not start without the system's. */
export function chooseEngine(): Engine {
  return hasSystemFfmpeg() ? systemFfmpeg : wasmFfmpeg;
}

/** The file is at fault, so trying again cannot help. */
export class Unreadable extends Error {}

/** A temporary folder, and the tools that work on the files in it. */
export interface Workshop {
  path(name: string): string;
  /** Answers with what the tool printed. */
  run(tool: Tool, args: string[]): Promise<string>;
}

const TIMEOUT_MS = { ffprobe: 60_000, ffmpeg: 15 * 60_000 };
const MACHINE_FAULT = /No space left|Resource temporarily|Too many open files/;
const STOPPED_BY_SIGNAL = 255;

const launcher = new Resident<Launch, Ending>('launcher');

/** Arguments that open `name` as one of `formats`, and let it open nothing else. */
export function input(name: string, formats = 'mov,matroska'): string[] {
  return [
    '-protocol_whitelist',
    'file',
    '-format_whitelist',
    formats,
    '-i',
    name,
  ];
}

export async function inWorkshop<Result>(
  engine: Engine,
  work: (workshop: Workshop) => Promise<Result>,
  stop?: AbortSignal
): Promise<Result> {
  const cwd = await mkdtemp(join(tmpdir(), 'lvm-clip-'));
  const closing = new AbortController();
  const cancelSignal = AbortSignal.any([
    closing.signal,
    ...(stop ? [stop] : []),
  ]);

  async function run(tool: Tool, args: string[]): Promise<string> {
    const [command, ...first] = engine(tool);
    const launch = {
      command,
      args: [...first, '-v', 'error', ...args],
      cwd,
      timeout: TIMEOUT_MS[tool],
      // A member waits for the probe, and it is short.
      urgent: tool === 'ffprobe',
    };
    const { failed, exitCode, isMaxBuffer, stdout, stderr, signal } =
      await launcher.ask(launch, cancelSignal);
    if (!failed) return stdout;
    const reason = `${tool} ended with ${signal ?? exitCode}: ${stderr.slice(-500)}`;
    const gaveUp =
      exitCode && exitCode !== STOPPED_BY_SIGNAL && !MACHINE_FAULT.test(stderr);
    throw gaveUp || isMaxBuffer ? new Unreadable(reason) : new Error(reason);
  }

  try {
    return await work({ path: name => join(cwd, name), run });
  } finally {
    closing.abort();
    await rm(cwd, { recursive: true, force: true, maxRetries: 3 });
  }
}
