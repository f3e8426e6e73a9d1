import type { ReactElement } from 'react';
import { AppText } from '../AppText';

export function TeamHeading({ text }: { text: string }): ReactElement {
  return (
    <AppText variant='heading' role='heading' aria-level={2}>
      {text}
    </AppText>
  );
}
