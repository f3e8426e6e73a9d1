// Lets the web app open with no network. scripts/build-web.mjs bundles it as /sw.js.
// It keeps the files of one build, and leaves every other request to the browser.
import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import {
  addRoute,
  precache,
  PrecacheFallbackPlugin,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const BUILD_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

/** A proxy answers for a server that is down. */
const serverFaults: WorkboxPlugin = {
  async fetchDidSucceed({ response }) {
    if (response.status >= 500) throw new Error('The server is down');
    return response;
  },
};

precache(BUILD_FILES);

// The page names its build, so it comes from the server whenever there is one.
const fallback = new PrecacheFallbackPlugin({ fallbackURL: '/index.html' });
registerRoute(
  new NavigationRoute(new NetworkOnly({ plugins: [serverFaults, fallback] }), {
    denylist: [/^\/(health|legal)\b/],
  })
);
addRoute();

void skipWaiting();
clientsClaim();
