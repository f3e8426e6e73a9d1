import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

export type IconName = keyof typeof FontAwesome.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  return (
    <FontAwesome
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
    />
  );
}
