import type { Person } from '@lvm/core';
import { t } from '../locales';
import { inSentence } from '../locales/inSentence';

/** "Ana", "Ana and Bo", "Ana, Bo and Cy". Hermes has no `Intl.ListFormat`. */
export function namesOf(people: Pick<Person, 'displayName'>[]): string {
  const names = people.map(person => person.displayName);
  const last = names.pop() ?? '';
  return names.length > 0
    ? t('sparks.names', { others: names.map(inSentence).join(', '), last })
    : last;
}
