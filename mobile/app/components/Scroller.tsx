import type { ReactElement } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** Lets a browser's keyboard scroll content that has no control to focus. */
export const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

export function Scroller(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={SCROLL_TAB_INDEX}
      keyboardShouldPersistTaps='handled'
      {...props}
    />
  );
}
