import { getCalendars } from 'expo-localization';

export function deviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

/** The fixed zone nearest to the device's clock. Its sign is reversed, like the offset's. */
export function nearestFixedZone(): string {
  const hours = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${hours < 0 ? '' : '+'}${hours}`;
}
