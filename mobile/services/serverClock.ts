import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'clockOffset';

let offsetMs = 0;
const listeners = new Set<() => void>();

/** The server's time in epoch milliseconds, whatever the phone's clock says. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

export function setServerNow(now: string): void {
  offsetMs = Date.parse(now) - Date.now();
  listeners.forEach(listener => listener());
  AsyncStorage.setItem(KEY, String(offsetMs)).catch(console.error);
}

/** Until the server answers, the phone's clock is taken to be as wrong as it last was. */
export async function restoreClock(): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(KEY));
}

export function onClockSet(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
