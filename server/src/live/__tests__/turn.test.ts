import { expect, it } from 'vitest';
import { readConfig } from '../../platform/config';
import { iceServers } from '../turn';

it('names every TURN address, with credentials that last four hours', () => {
  const config = readConfig({
    TURN_URLS: 'turn:127.0.0.1:3478, turns:127.0.0.1:5349',
    TURN_SECRET: 'a secret shared with the TURN server',
  });
  const [{ urls, username }] = iceServers(config);
  expect(urls).toEqual(['turn:127.0.0.1:3478', 'turns:127.0.0.1:5349']);
  expect((parseInt(username) - Date.now() / 1000) / 3600).toBeCloseTo(4, 1);
});
