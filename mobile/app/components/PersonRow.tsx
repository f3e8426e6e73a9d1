import type { Person } from '@lvm/core';
import type { ReactElement } from 'react';
import { Avatar } from './Avatar';
import { ListRow, type ListRowProps } from './ListRow';

interface PersonRowProps extends Omit<ListRowProps, 'title' | 'icon' | 'left'> {
  person: Pick<Person, 'displayName' | 'posterUrl'>;
}

export function PersonRow({ person, ...props }: PersonRowProps): ReactElement {
  return (
    <ListRow
      oneLine
      {...props}
      title={person.displayName}
      left={<Avatar person={person} />}
    />
  );
}
