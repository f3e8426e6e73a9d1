// Starts programs for the server. Starting one blocks the caller's thread until the
// new process has had a core, which on a busy machine is tens of milliseconds.
import { execa } from 'execa';
import { answerQuestions, lowerPriority } from './children';

const MAX_OUTPUT_BYTES = 8 * 1024 * 1024;

export interface Launch {
  command: string;
  args: string[];
  cwd: string;
  timeout: number;
  urgent: boolean;
}

export interface Ending {
  failed: boolean;
  isMaxBuffer: boolean;
  exitCode?: number;
  signal?: string;
  stdout: string;
  stderr: string;
}

answerQuestions<Launch, Ending>(async (launch, cancelSignal) => {
  const { command, args, cwd, timeout, urgent } = launch;
  const child = execa(command, args, {
    cwd,
    timeout,
    cancelSignal,
    stdin: 'ignore',
    killSignal: 'SIGKILL',
    maxBuffer: MAX_OUTPUT_BYTES,
    reject: false,
  });
  if (!urgent) lowerPriority(child);
  const { failed, isMaxBuffer, exitCode, signal, stdout, stderr } = await child;
  return { failed, isMaxBuffer, exitCode, signal, stdout, stderr };
});
