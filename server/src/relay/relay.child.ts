import { openEndpoint } from './endpoint';
import type { Notice, Order, RelaySettings, Signal } from './protocol';
import { RelayRoom } from './room';

const TICK_MS = 100;
const REVIEW_MS = 1000;

// The library's threads can hold up an ordinary exit, and there is nothing to save.
const die = (): void => void process.kill(process.pid, 'SIGKILL');
process.on('disconnect', die);
if (!process.connected) die();
// Ctrl-C and service managers signal the whole group, and the server then stops its relays itself.
process.on('SIGINT', () => undefined).on('SIGTERM', () => undefined);

const settings = JSON.parse(process.argv[2] ?? '') as RelaySettings;
const endpoint = await openEndpoint(settings).catch((error: Error) => {
  notify({ type: 'unable', reason: error.message });
  // The server ends this process once it has read why.
  return new Promise<never>(() => undefined);
});
const rooms = new Map<string, RelayRoom>();

function notify(notice: Notice): void {
  if (process.connected) process.send?.(notice);
}

function signal(order: Signal): void {
  const { roomId, socketId, linkId } = order;
  const address = { roomId, socketId, linkId };
  const room = rooms.get(roomId);
  try {
    if (order.type === 'connect') room?.connect(address);
    else room?.answer(address, order.answer);
  } catch (error) {
    room?.drop(address, String(error));
  }
}

process.on('message', (order: Order) => {
  if (order.type === 'ping') return notify({ type: 'pong' });
  if (order.type !== 'roster') return signal(order);
  const { roomId, capacity, passes } = order;
  const room = rooms.get(roomId) ?? new RelayRoom(capacity, endpoint, notify);
  room.admit(passes);
  if (passes.length > 0) rooms.set(roomId, room);
  else rooms.delete(roomId);
});

setInterval(() => rooms.forEach(room => room.tick()), TICK_MS);
setInterval(() => rooms.forEach(room => room.review()), REVIEW_MS);
notify({ type: 'pong' });
