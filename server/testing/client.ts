import { randomUUID } from 'node:crypto';
import { isErrorBody } from '@lvm/core';
import { io } from 'socket.io-client';

const WAIT_MS = 20_000;

function refusal(body, status) {
  const error = new Error(`${body.code}: ${body.message}`);
  return Object.assign(error, { ...body, status });
}

/** The code that `call` is refused with, or 'OK'. */
export function codeOf(call) {
  return call.then(
    () => 'OK',
    error => (isErrorBody(error) ? error.code : Promise.reject(error))
  );
}

/** A socket that remembers every event, so that a test cannot miss one. */
export async function connect(url, auth) {
  const options = { auth, transports: ['websocket'], reconnection: false };
  const socket = io(url, { ...options, forceNew: true });
  const unread = [];
  const log = [];
  socket.onAny((name, payload) => {
    unread.push({ name, payload });
    log.push({ name, payload });
  });
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', error =>
      reject(error.data ? refusal(error.data) : error)
    );
  });
  return {
    socket,
    /** Every payload of this event so far. */
    seen: name => log.filter(e => e.name === name).map(e => e.payload),
    /** Takes the first such event not taken yet, waiting for it if need be. */
    next: (name, matches = () => true) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new Error(`No ${name} event came`)),
          WAIT_MS
        );
        const look = () => {
          const at = unread.findIndex(
            e => e.name === name && matches(e.payload)
          );
          if (at < 0) return;
          clearTimeout(timer);
          socket.offAny(look);
          resolve(unread.splice(at, 1)[0].payload);
        };
        socket.onAny(look);
        look();
      }),
    /** Sends a command; rejects with the refusal, which has a `code`. */
    async send(name, payload) {
      const answer = await socket.timeout(WAIT_MS).emitWithAck(name, payload);
      if (isErrorBody(answer)) throw refusal(answer);
      return answer;
    },
    close: () => void socket.close(),
  };
}

/** Calls the API as the holder of `token`. A refusal rejects with `code` and `status`. */
export function apiClient(url, token?) {
  const call = method => async (path, body?) => {
    const bytes = body instanceof Uint8Array;
    const type = bytes ? 'application/octet-stream' : 'application/json';
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': type }),
      },
      body: bytes ? body : JSON.stringify(body),
    });
    const answer = await response.json();
    if (!response.ok) throw refusal(answer, response.status);
    return answer;
  };
  return {
    url,
    token,
    get: call('GET'),
    post: call('POST'),
    patch: call('PATCH'),
    delete: call('DELETE'),
    connect: () => connect(url, { token }),
  };
}

/** A new member of the local-mode server at `url`, named and with the terms accepted. */
export async function signUp(url, options = {}) {
  const {
    name = `Tester ${randomUUID().slice(0, 4)}`,
    contact = `${randomUUID()}@example.com`,
    timezone = 'UTC',
    birthDate = '1995-05-20',
    plus = false,
  } = options;
  const anyone = apiClient(url);
  const { localCode: code } = await anyone.post('/v1/auth/code', { contact });
  const check = { contact, code, timezone, birthDate };
  const { token, me } = await anyone.post('/v1/auth/verify', check);
  const client = apiClient(url, token);
  await client.patch('/v1/me', { displayName: name, acceptTerms: true });
  if (plus) await buyPlus(client);
  return { ...client, id: me.id, name, contact };
}

export function buyPlus(member, plan = 'monthly') {
  const receipt = `local:${plan}:${randomUUID()}`;
  return member.post('/v1/subscription', { receipt });
}
