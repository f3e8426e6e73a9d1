import Bugsnag, { type Event } from '@bugsnag/expo';
import Constants from 'expo-constants';
// Bugsnag asks netinfo at once, which by then must point at our own server.
import './netInfo';

interface CrashSettings {
  apiKey?: string;
  /** A Bugsnag of the operator's own, in place of the hosted one. */
  endpoint?: string;
}

/**
 * An error's message may quote anything that a member typed or was sent, and no
 * pattern finds all of that. So only its class and the places in the code go.
 */
function keepOnlyCode(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
    error.stacktrace = error.stacktrace
      .filter(frame => frame.lineNumber !== undefined)
      .map(frame => ({ ...frame, file: frame.file?.replace(/[?&].*/, '') }));
  }
  event.setUser();
  event.device.id = undefined;
}

/** Does nothing in a build without a key. */
export function startCrashReports(): void {
  const { apiKey, endpoint }: CrashSettings =
    Constants.expoConfig?.extra?.bugsnag ?? {};
  if (!apiKey) return;
  Bugsnag.start({
    apiKey,
    ...(endpoint && { endpoints: { notify: endpoint, sessions: endpoint } }),
    autoTrackSessions: false,
    // Breadcrumbs hold addresses and console output.
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    // So may metadata, which holds whatever value was thrown.
    redactedKeys: [/^/],
    logger: null,
    onError: keepOnlyCode,
  });
}

export function reportCrash(error: Error): void {
  if (!Bugsnag.isStarted()) return;
  Bugsnag.notify(error, event => {
    event.severity = 'error';
    event.unhandled = true;
  });
}
