import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH, type ColorName } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { Tappable } from '../Tappable';
import { VideoText } from './VideoText';

export const RAIL_WIDTH = 72;

interface RailButtonProps {
  label: string;
  /** The word under the disc. */
  caption: string;
  size?: number;
  fill?: ColorName;
  disabled?: boolean;
  onPress(): void;
}

export function RailButton({
  label,
  caption,
  size = TOUCH,
  fill = 'glass',
  disabled,
  onPress,
  children,
}: PropsWithChildren<RailButtonProps>): ReactElement {
  const colors = useColors();
  // A moment can run out under the finger, and the press is meant for that moment.
  const meant = useRef<() => void>(null);
  const disc = {
    width: size,
    height: size,
    backgroundColor: colors[fill],
  };
  // The upper buttons stand above the scrim. On the web, these count only in one object.
  const shadow = {
    textShadowColor: colors.video,
    textShadowRadius: 3,
    textShadowOffset: { width: 0, height: 1 },
  };
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPressIn={() => {
        meant.current = onPress;
      }}
      onPress={() => {
        (meant.current ?? onPress)();
        meant.current = null;
      }}
      style={styles.button}
    >
      <View style={[styles.disc, disc]}>{children}</View>
      <VideoText variant='tag' numberOfLines={1} style={shadow}>
        {caption}
      </VideoText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: RAIL_WIDTH, alignItems: 'center', gap: SPACE.xs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
