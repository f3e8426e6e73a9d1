import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { birthDateSchema, toIsoDate } from '../birthDate';
import { findCountries } from '../countries';

const parts = text => {
  const [day, month, year] = text.split('/');
  return { day, month, year };
};

test.each([
  ['5/3/1998', '1998-03-05'],
  [' 05/ 03 /1998 ', '1998-03-05'],
  ['٢٩/٢/٢٠٠٠', '2000-02-29'],
])('reads the birth date %s', (typed, date) => {
  expect(toIsoDate(birthDateSchema.validateSync(parts(typed)))).toBe(date);
});

test.each([
  ['//', /Enter the day/],
  ['5/3/98', /four digits/],
  ['29/2/1999', /calendar/],
  ['3/25/1999', /calendar/],
  ['x/3/1999', /calendar/],
])('refuses the birth date %s', (typed, message) => {
  expect(() => birthDateSchema.validateSync(parts(typed))).toThrow(message);
});

test('offers every country that the server can read a number for', () => {
  const offered = findCountries('').map(({ code, dial }) => code + dial);
  const known = getCountries().map(
    code => `${code}+${getCountryCallingCode(code)}`
  );
  expect(offered.sort()).toEqual(known.sort());
});

test.each([
  [' cote', 'CI'],
  ['+49', 'DE'],
  ['us', 'US'],
])('finds a country by "%s"', (search, code) => {
  expect(findCountries(search)[0].code).toBe(code);
});
