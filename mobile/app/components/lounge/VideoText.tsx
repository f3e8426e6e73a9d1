import type { ComponentProps, ReactElement } from 'react';
import { GROWTH } from '../../../constants/theme';
import { AppText } from '../AppText';

/** Text over a clip. It grows less than other text, so that the face stays clear. */
export function VideoText(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText color='onVideo' maxFontSizeMultiplier={GROWTH.bar} {...props} />
  );
}
