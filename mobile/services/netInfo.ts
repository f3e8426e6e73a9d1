import NetInfo from '@react-native-community/netinfo';
import { PAIRING_HEADERS, serverUrl } from './server';

// Left alone it pings an outside host, so this comes before any use of it.
NetInfo.configure({
  reachabilityUrl: serverUrl('/health'),
  reachabilityHeaders: PAIRING_HEADERS,
  reachabilityTest: async response => response.ok,
});

export { NetInfo };
