import type { Person } from '@lvm/core';
import { useState, type ReactElement } from 'react';
import { useToast } from '../../../hooks/useToast';
import { t } from '../../../locales';
import { useBlockMemberMutation } from '../../../services/api/safety';
import { ListRow } from '../ListRow';
import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';

/** Block only: a report needs something that the reporter has seen. */
export function PartyBlockButton({
  people,
}: {
  people: Person[];
}): ReactElement {
  const toast = useToast();
  const [choosing, setChoosing] = useState(false);
  const [blockMember, { isLoading }] = useBlockMemberMutation();

  async function block({ id, displayName: name }: Person): Promise<void> {
    setChoosing(false);
    const { error } = await blockMember(id);
    if (error) toast.error(error);
    else toast.show(t('safety.report.blocked', { name }));
  }

  return (
    <>
      <RoundButton
        icon='ban'
        color='quiet'
        label={t('party.block')}
        busy={isLoading}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={choosing}
        title={t('party.block')}
        onClose={() => setChoosing(false)}
      >
        {people.map(person => (
          <ListRow
            key={person.id}
            destructive
            icon='ban'
            title={t('party.blockPerson', { name: person.displayName })}
            onPress={() => void block(person)}
          />
        ))}
      </Sheet>
    </>
  );
}
