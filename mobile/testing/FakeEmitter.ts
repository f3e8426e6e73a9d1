import type {
  Transport,
  TransportListener,
} from '../services/socket/transport';

/** Stands in for Socket.IO, with the same event names. */
export class FakeEmitter implements Transport {
  /** Every command that the app has sent. */
  readonly sent: { name: string; payload: any }[] = [];
  /** The token of the open connection. */
  token?: string;
  private listener?: TransportListener;
  private reachable = true;
  private readonly answers = new Map();

  open(token, listener) {
    this.token = token;
    this.listener = listener;
    void Promise.resolve().then(() => {
      if (this.listener === listener && this.reachable) listener.connected();
    });
    return {
      emit: async (name, payload) => {
        this.sent.push({ name, payload });
        return (await this.answers.get(name)?.(payload)) ?? {};
      },
      close: () => {
        this.token = undefined;
        this.listener = undefined;
      },
    };
  }

  /** Sets a command's acknowledgement. One that throws is an acknowledgement lost. */
  answer(name, reply) {
    this.answers.set(name, reply);
  }

  emit(name, payload) {
    this.listener?.event(name, payload);
  }

  drop(refusal?) {
    this.reachable = false;
    this.listener?.dropped(refusal);
  }

  reconnect() {
    this.reachable = true;
    this.listener?.connected();
  }
}
