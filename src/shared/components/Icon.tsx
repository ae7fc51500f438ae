import glyphs from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type { ReactNode } from 'react';

import { colors, type Color } from '../theme/tokens';

export type IconName = MaterialIconsIconName;

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(glyphs, name);
}

interface Props {
  name: IconName;
  size?: number;
  color?: Color;
  /** For an icon that says something by itself. Screen readers skip one without a label. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'text', label }: Props): ReactNode {
  return (
    <MaterialIcons
      name={name}
      size={size}
      color={colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
