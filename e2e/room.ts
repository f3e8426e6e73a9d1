import { expect } from '@playwright/test';

/** A member's tile, by the name on it; your own is "You". */
export function tile(page, name) {
  const escaped = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return page.getByRole('group', { name: new RegExp(`^${escaped}(,|$)`) });
}

/** How many frames a member's tile has decoded; 0 while it shows no video. */
export function decodedFrames(page, name) {
  return tile(page, name)
    .locator('video')
    .evaluateAll(
      ([video]) => video?.getVideoPlaybackQuality().totalVideoFrames ?? 0
    );
}

/** Waits until a member's tile has decoded several more frames. */
export async function expectMoving(page, name) {
  let least = Infinity;
  const gained = async () => {
    const frames = await decodedFrames(page, name);
    least = Math.min(least, frames);
    return frames - least;
  };
  await expect.poll(gained, { intervals: [100] }).toBeGreaterThanOrEqual(5);
}

function spy() {
  const media = ((window as any).media = { peers: [], tracks: [] } as any);
  const { prototype } = RTCPeerConnection;
  const describe: any = prototype.setRemoteDescription;
  prototype.setRemoteDescription = function (offer) {
    media.peers.push(this);
    return describe.call(this, offer);
  };
  const devices = navigator.mediaDevices;
  if (!devices) return;
  const capture = devices.getUserMedia.bind(devices);
  devices.getUserMedia = async constraints => {
    const stream = await capture(constraints);
    media.tracks.push(...stream.getTracks());
    return stream;
  };
}

/** From now on, notes the page's connections and captured tracks for the two below. */
export async function watchMedia(page) {
  await page.addInitScript(spy);
  await page.evaluate(spy);
}

/** The `readyState` of every camera and microphone track that the page has had. */
export function capturedTracks(page) {
  return page.evaluate(() =>
    (window as any).media.tracks.map(track => track.readyState)
  );
}

/** Totals of the page's newest connection, from the browser's own statistics. */
export function traffic(page) {
  return page.evaluate(async () => {
    const report = await (window as any).media.peers.at(-1)?.getStats();
    const all = [...(report?.values() ?? [])];
    const sum = (type, field, kind?) =>
      all
        .filter(stat => stat.type === type && (!kind || stat.kind === kind))
        .reduce((total, stat) => total + (stat[field] ?? 0), 0);
    return {
      framesDecoded: sum('inbound-rtp', 'framesDecoded'),
      audioEnergy: sum('inbound-rtp', 'totalAudioEnergy'),
      audioIn: sum('inbound-rtp', 'packetsReceived', 'audio'),
      videoIn: sum('inbound-rtp', 'packetsReceived', 'video'),
      packetsOut: sum('outbound-rtp', 'packetsSent'),
    };
  });
}

/** Waits until the page has played sound louder than silence. */
export async function expectSound(page) {
  const before = (await traffic(page)).audioEnergy;
  await expect
    .poll(async () => (await traffic(page)).audioEnergy - before, {
      intervals: [100],
    })
    .toBeGreaterThan(0.001);
}
