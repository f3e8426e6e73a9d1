import { makeSparkTime } from '../server/testing/live';
import { hasTurn, startTurn } from '../server/testing/turn';
import { expect, test as base } from './fixtures';
import { expectMoving, expectSound, watchMedia } from './room';

const TURN_SECRET = 'a secret shared with the TURN server';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  serverOptions: async ({}, provide) => {
    const turn = await startTurn(TURN_SECRET);
    const TURN_URLS = `${turn.url('udp')}, ${turn.url('tcp')}`;
    await provide({ env: { TURN_URLS, TURN_SECRET } });
    await turn.stop();
  },
});

/** Plays a network that lets out nothing but TURN, over one transport. */
function allowOnly(transport) {
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor({ iceServers }: any) {
      super({
        bundlePolicy: 'max-bundle',
        iceTransportPolicy: 'relay',
        iceServers: iceServers.map(server => ({
          ...server,
          urls: server.urls.filter(url => url.endsWith(transport)),
        })),
      });
    }
  };
}

async function relayProtocol() {
  const stats = await (window as any).media.peers.at(-1).getStats();
  const transport = [...stats.values()].find(stat => stat.type === 'transport');
  const pair = stats.get(transport.selectedCandidatePairId);
  return stats.get(pair.localCandidateId).relayProtocol;
}

test.skip(!hasTurn, 'coturn is not installed');

test('members who cannot reach the relay meet through TURN, over UDP and TCP', async ({
  server,
  openAs,
}) => {
  const transports = ['udp', 'tcp'];
  const members = await server.members(2);
  await makeSparkTime(server, members[0], members[1]);
  const pages = await Promise.all(
    members.map(async (member, at) => {
      const page = await openAs(member);
      await page.evaluate(allowOnly, transports[at]);
      await watchMedia(page);
      await page.getByRole('button', { name: 'Join', exact: true }).click();
      return page;
    })
  );
  for (const [at, page] of pages.entries()) {
    await expectMoving(page, members[1 - at].name);
    await expectSound(page);
    expect(await page.evaluate(relayProtocol)).toBe(transports[at]);
  }
});
