import { t } from '..';
import { namesOf } from '../../utils/names';

const LAYLA = 'ليلى';
const NOA = 'נועה';
const apart = words => `\u200e\u2068${words}\u2069`;

test('a right-to-left name does not turn its sentence around', () => {
  expect(t('knocks.entry.received', { name: LAYLA })).toBe(
    `${apart(LAYLA)} knocked`
  );
  expect(t('knocks.entry.received', { name: '\u202eAna' })).toBe(
    `${apart('\u202eAna')} knocked`
  );
  expect(t('knocks.entry.received', { name: 'Zoë 明' })).toBe('Zoë 明 knocked');
});

test('right-to-left names in a list keep their order', () => {
  const people = [LAYLA, NOA, 'Ana'].map(displayName => ({ displayName }));
  expect(namesOf(people)).toContain(`${apart(LAYLA)}, ${apart(NOA)}`);
});
