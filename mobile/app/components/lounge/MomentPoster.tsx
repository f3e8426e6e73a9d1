import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A clip's first frame, which lies behind its video. */
export const MomentPoster = memo(function MomentPoster({
  uri,
}: {
  uri: string;
}): ReactElement {
  // Once it is up, its file may come and go without a blink.
  const [shown, setShown] = useState<string>();
  return (
    <Image
      source={shown ?? uri}
      accessibilityLabel=''
      cachePolicy='none'
      loading='eager'
      onLoad={() => setShown(shown ?? uri)}
      style={StyleSheet.absoluteFill}
    />
  );
});
