import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageOn, cleanCode, isBirthDate, TEXT, textProblem } from '../fields';

const FAMILY = '👨‍👩‍👧‍👦';

test('lengths count characters as people see them', () => {
  const character = fc.constantFrom(
    'a',
    'e\u0301',
    '字',
    'ش',
    '🇧🇷',
    '👍🏽',
    FAMILY
  );
  fc.assert(
    fc.property(fc.array(character, { maxLength: 40, size: 'max' }), typed => {
      const wanted =
        typed.length < 2 ? 'tooShort' : typed.length > 30 ? 'tooLong' : null;
      expect(textProblem(` ${typed.join('')}\n`, TEXT.name)).toBe(wanted);
    }),
    { seed: 30 }
  );
  expect(textProblem(FAMILY.repeat(1000), TEXT.message)).toBeNull();
  expect(textProblem('👩🏽‍❤️‍💋‍👨🏿', TEXT.message)).toBeNull();
});

test.each([
  ['\u200b\u200b\u3164', 'tooShort'],
  ['a\0b', 'unreadable'],
  ['a\ud800', 'unreadable'],
  [`ab${'\u0301'.repeat(600)}`, 'tooLong'],
])('the name %j is %s', (name, problem) => {
  expect(textProblem(name, TEXT.name)).toBe(problem);
});

test.each([
  '123 456',
  ' 123-456\n',
  '١٢٣٤٥٦',
  '۱۲۳۴۵۶',
  '１２３４５６',
  '१२३४५६',
])('the code %j is 123456', typed => expect(cleanCode(typed)).toBe('123456'));

test('birth dates are on the calendar, and a leap day ages on 1 March', () => {
  expect(isBirthDate('2008-02-29')).toBe(true);
  expect(['2009-02-29', '1899-12-31', '2000-1-1', ''].some(isBirthDate)).toBe(
    false
  );
  expect(ageOn('2008-02-29', '2026-02-28')).toBe(17);
  expect(ageOn('2008-02-29', '2026-03-01')).toBe(18);
});
