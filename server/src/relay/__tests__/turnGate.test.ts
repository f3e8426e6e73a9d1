import { createHmac, randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { readCheck } from '../stun';
import { TurnGate } from '../turnGate';

const OURS = { iceUfrag: 'ours', icePwd: 'p'.repeat(22), fingerprint: '' };
const TIE_BREAKER_AT = 40;

/** A check with a tie-breaker of 0, as Chromium sends it through TURN over TCP. */
function check(icePwd) {
  const signed = Buffer.concat([
    Buffer.from('000100342112a442', 'hex'),
    randomBytes(12),
    Buffer.from('00060009', 'hex'),
    Buffer.from('ours:them\0\0\0'),
    Buffer.from('802900080000000000000000', 'hex'),
  ]);
  const signature = createHmac('sha1', icePwd).update(signed).digest();
  return Buffer.concat([signed, Buffer.from('00080014', 'hex'), signature]);
}

async function loopback() {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  onTestFinished(() => void socket.close());
  return socket;
}

it('opens to a signed check alone, mends it, and closes with the link', async () => {
  const [outer, relay, member] = await Promise.all([1, 2, 3].map(loopback));
  const gate = new TurnGate(outer, relay.address());
  const leave = gate.admit(OURS);
  const send = bytes => member.send(bytes, gate.port, '127.0.0.1');

  send('too early');
  send(check('a guess'));
  send(check(OURS.icePwd));
  const [mended, inner] = await once(relay, 'message');
  expect(mended.readBigUInt64BE(TIE_BREAKER_AT)).toBeGreaterThan(0n);
  expect(readCheck(mended).mended(OURS.icePwd)).toEqual(mended);

  relay.send('out', inner.port, inner.address);
  expect(String((await once(member, 'message'))[0])).toBe('out');
  send('in');
  expect(String((await once(relay, 'message'))[0])).toBe('in');

  leave();
  send('too late');
  await once(outer, 'message');
  onTestFinished(gate.admit(OURS));
  send(check(OURS.icePwd));
  expect((await once(relay, 'message'))[0]).toHaveLength(mended.length);
});

it('passes no check that was changed or cut short', () => {
  const whole = check(OURS.icePwd);
  const change = fc.record({
    // The length field is not trusted, but worked out again.
    at: fc.integer({ min: 4, max: whole.length - 1 }),
    by: fc.integer({ min: 1, max: 255 }),
  });
  fc.assert(
    fc.property(change, ({ at, by }) => {
      const changed = Buffer.from(whole);
      changed[at] ^= by;
      for (const bytes of [changed, whole.subarray(0, at)]) {
        expect(readCheck(bytes)?.mended(OURS.icePwd)).toBeUndefined();
      }
    }),
    { seed: 6, numRuns: 500 }
  );
});
