import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'right'> {
  selected: boolean;
  onPress(): void;
}

export function RadioRow({ selected, ...props }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role='radio'
      aria-checked={selected}
      right={
        <Icon
          name={selected ? 'dot-circle-o' : 'circle-o'}
          size={22}
          color={selected ? 'accentText' : 'quiet'}
        />
      }
    />
  );
}
