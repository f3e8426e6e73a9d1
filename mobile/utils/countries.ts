import { getLocales } from 'expo-localization';
import COUNTRIES from '../locales/en/countries.json';

export interface Country {
  code: string;
  name: string;
  dial: string;
}

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

/** By name, ISO code or dialling code; an exact code comes first. */
export function findCountries(search: string): Country[] {
  const wanted = fold(search).replace(/^\+/, '');
  const exact = ({ code, dial }: Country): boolean =>
    fold(code) === wanted || dial === `+${wanted}`;
  const partly = ({ name, dial }: Country): boolean =>
    fold(name).includes(wanted) || dial.startsWith(`+${wanted}`);
  return [
    ...COUNTRIES.filter(exact),
    ...COUNTRIES.filter(country => !exact(country) && partly(country)),
  ];
}

export function deviceCountry(): Country {
  const region = getLocales()[0]?.regionCode;
  return (
    COUNTRIES.find(({ code }) => code === region) ?? {
      code: 'US',
      name: 'United States',
      dial: '+1',
    }
  );
}
