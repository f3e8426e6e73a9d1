import which from 'which';

const PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

/** The browser named by CHROMIUM_PATH or installed here. Undefined leaves it to Playwright. */
export function findChromium() {
  const installed = PLACES.map(name => which.sync(name, { nothrow: true }));
  return process.env.CHROMIUM_PATH || installed.find(Boolean);
}

// This list replaces Playwright's own, so it repeats those that use the network
// or disturb a test. The first would announce names by multicast.
const FEATURES_OFF = [
  'WebRtcHideLocalIpsWithMdns',
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // Unseen processes that cost over a second of CPU for every window opened.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** A fake camera and microphone, WebRTC on loopback, and no calls to the outside. */
export const CHROMIUM_FLAGS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-quic',
  `--disable-features=${FEATURES_OFF.join()}`,
];
