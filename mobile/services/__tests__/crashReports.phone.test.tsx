import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { CrashBoundary } from '../../app/mounts/CrashBoundary';
import { startCrashReports } from '../crashReports';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '0.1.0', extra: {} } },
}));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem() {} }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => 'digest',
}));
// Undelivered reports wait in files, which only a phone has.
jest.mock(
  '@bugsnag/delivery-expo/queue',
  () =>
    class {
      init() {}
      async peek() {
        return null;
      }
    }
);

const SECRETS =
  'Bearer s3cret-token ana@example.com +14155550132 "see you at eight"\n/media/1/video.mp4?pass=s3cret';
const endpoint = createServer();
const addresses = [];

/** Only ever reaches the test's own server, whatever address it is given. */
global.fetch = (address, { method, headers, body }) =>
  new Promise(resolve => {
    addresses.push(address);
    const to = {
      host: '127.0.0.1',
      port: endpoint.address().port,
      agent: false,
    };
    request({ ...to, method, headers }, () =>
      resolve({ ok: true, text: () => '' })
    ).end(body);
  });

async function nextReport() {
  const [incoming, reply] = await once(endpoint, 'request');
  const body = await text(incoming);
  reply.end();
  return body;
}

function crash() {
  const Broken = () => {
    throw new TypeError(SECRETS, { cause: { typed: SECRETS } });
  };
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <CrashBoundary>
      <Broken />
    </CrashBoundary>
  );
  quiet.mockRestore();
}

beforeAll(() => once(endpoint.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  endpoint.closeAllConnections();
  endpoint.close();
});

it('with no key, a crash offers a restart and nothing is started or sent', () => {
  crash();
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  expect([Bugsnag.isStarted(), addresses]).toEqual([false, []]);
});

it('with a key, a crash sends its class and stack to that endpoint alone, and nothing of the member', async () => {
  const address = `http://127.0.0.1:${endpoint.address().port}/`;
  Constants.expoConfig.extra.bugsnag = {
    apiKey: 'a'.repeat(32),
    endpoint: address,
  };
  startCrashReports();
  await NetInfo.fetch();
  Bugsnag.leaveBreadcrumb(SECRETS);
  crash();

  const body = await nextReport();
  const [event] = JSON.parse(body).events;
  expect(event).toMatchObject({
    unhandled: true,
    app: { version: '0.1.0' },
    breadcrumbs: [],
  });
  expect(event.exceptions[0].errorClass).toBe('TypeError');
  expect(event.exceptions[0].stacktrace[0].method).toBe('Broken');
  expect([event.user.id, event.device.id]).toEqual([undefined, undefined]);
  expect(body).not.toMatch(
    /s3cret|example\.com|4155550132|at eight|video\.mp4/
  );
  expect(addresses).toEqual([address]);
});
