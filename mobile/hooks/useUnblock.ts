import type { Person } from '@lvm/core';
import { useState } from 'react';
import { useUnblockMemberMutation } from '../services/api/safety';
import { errorText } from '../utils/errors';

export interface Unblocking {
  /** Whom the member is being asked about. */
  person?: Person;
  ask(person?: Person): void;
  confirm(): Promise<void>;
  busy: boolean;
  error?: string;
}

export function useUnblock(): Unblocking {
  const [person, setPerson] = useState<Person>();
  const [unblock, { isLoading, error, reset }] = useUnblockMemberMutation();
  return {
    person,
    ask(next) {
      reset();
      setPerson(next);
    },
    async confirm() {
      if (person && !(await unblock(person.id)).error) setPerson(undefined);
    },
    busy: isLoading,
    error: error && errorText(error),
  };
}
