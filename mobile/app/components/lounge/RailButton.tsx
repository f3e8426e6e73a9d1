import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH, type ColorName } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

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
  const disc = {
    width: size,
    height: size,
    backgroundColor: colors[fill],
  };
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.disc, disc]}>{children}</View>
      <AppText
        variant='tag'
        color='onVideo'
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.caption, { textShadowColor: colors.video }]}
      >
        {caption}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: RAIL_WIDTH, alignItems: 'center', gap: SPACE.xs },
  // The upper buttons stand above the scrim.
  caption: { textShadowRadius: 4, textShadowOffset: { width: 0, height: 1 } },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
