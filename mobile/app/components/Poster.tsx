import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { serverUrl } from '../../services/server';

interface PosterProps extends Pick<ImageProps, 'contentFit' | 'style'> {
  url: string;
}

/** A picture from the server, which fills its parent. Kept off the disk, so that it cannot outlive a sign-out or a report. */
export function Poster({ url, ...props }: PosterProps): ReactElement {
  return (
    <Image
      source={serverUrl(url)}
      accessibilityLabel=''
      cachePolicy='memory'
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
