import type { PropsWithChildren, ReactElement } from 'react';
import { ForcedDark } from '../../hooks/useColors';

/** Gives its children the dark palette in either mode, as video needs. */
export function AlwaysDark({ children }: PropsWithChildren): ReactElement {
  return <ForcedDark value>{children}</ForcedDark>;
}
