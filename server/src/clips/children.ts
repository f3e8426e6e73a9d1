import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { childPath } from '../platform/paths';

const { PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority;

/** Lets the API have the processor before a child that has just started. */
export function lowerPriority(child: { pid?: number }): void {
  const priority = Math.min(
    getPriority() + PRIORITY_BELOW_NORMAL,
    PRIORITY_LOW
  );
  if (child.pid !== undefined) setPriority(child.pid, priority);
}

/** With no question, it withdraws the one of that id. */
interface Letter<Question> {
  id: number;
  question?: Question;
}

interface Reply<Answer> {
  id: number;
  answer: Answer;
}

interface Asker<Answer> {
  resolve(answer: Answer): void;
  reject(error: Error): void;
}

/**
 * A child process that stays up between questions, and is replaced if it dies.
 * While idle it does not keep this process from ending, and it ends with it.
 */
export class Resident<Question, Answer> {
  #child?: ChildProcess;
  #lastId = 0;
  readonly #askers = new Map<number, Asker<Answer>>();

  constructor(
    private readonly name: string,
    private readonly onStart?: (child: ChildProcess) => void
  ) {}

  start(): ChildProcess {
    if (this.#child) return this.#child;
    const child = fork(childPath(this.name), {
      execArgv: [],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const ended = (cause: unknown): void => {
      if (this.#child !== child) return;
      this.#child = undefined;
      const error = new Error(`The ${this.name} process ended: ${cause}`);
      for (const asker of this.#askers.values()) asker.reject(error);
    };
    child.on('error', ended);
    child.on('exit', (code, signal) => ended(signal ?? code));
    child.on('message', ({ id, answer }: Reply<Answer>) =>
      this.#askers.get(id)?.resolve(answer)
    );
    this.#child = child;
    this.#holdWhileAsked();
    this.onStart?.(child);
    return child;
  }

  async ask(question: Question, withdrawn?: AbortSignal): Promise<Answer> {
    withdrawn?.throwIfAborted();
    const child = this.start();
    const id = ++this.#lastId;
    // A failed write is followed by the child's exit, which is handled.
    const send = (letter: Letter<Question>): void =>
      void child.send(letter, () => undefined);
    const withdraw = (): void => send({ id });
    withdrawn?.addEventListener('abort', withdraw);
    try {
      return await new Promise((resolve, reject) => {
        this.#askers.set(id, { resolve, reject });
        this.#holdWhileAsked();
        send({ id, question });
      });
    } finally {
      this.#askers.delete(id);
      this.#holdWhileAsked();
      withdrawn?.removeEventListener('abort', withdraw);
    }
  }

  async stop(): Promise<void> {
    const child = this.#child;
    child?.ref();
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  #holdWhileAsked(): void {
    const hold = this.#askers.size > 0 ? 'ref' : 'unref';
    this.#child?.[hold]();
    this.#child?.channel?.[hold]();
  }
}

/** The child's side of a `Resident`. A failure ends the child, as does its parent's end. */
export function answerQuestions<Question, Answer>(
  answer: (question: Question, withdrawn: AbortSignal) => Promise<Answer>
): void {
  const open = new Map<number, AbortController>();
  process.on('message', async ({ id, question }: Letter<Question>) => {
    if (question === undefined) return open.get(id)?.abort();
    const withdrawal = new AbortController();
    open.set(id, withdrawal);
    const reply = { id, answer: await answer(question, withdrawal.signal) };
    open.delete(id);
    if (process.connected) process.send?.(reply satisfies Reply<Answer>);
  });
  process.on('disconnect', () => open.forEach(one => one.abort()));
}
