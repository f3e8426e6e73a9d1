import type { Person } from '@lvm/core';
import { useState, type ReactElement } from 'react';
import { useBlock } from '../../../hooks/useBlock';
import { t } from '../../../locales';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';

interface BlockButtonProps {
  people: Person[];
  label: string;
}

/** For people who are only listed: a report needs something that the reporter has seen. */
export function BlockButton({ people, label }: BlockButtonProps): ReactElement {
  const block = useBlock();
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <RoundButton
        icon='ban'
        color='quiet'
        label={label}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={choosing}
        title={label}
        onClose={() => setChoosing(false)}
      >
        {people.map(person => (
          <ListRow
            key={person.id}
            destructive
            left={<Avatar person={person} />}
            title={t('safety.blockPerson', { name: person.displayName })}
            onPress={() => {
              setChoosing(false);
              block(person);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
