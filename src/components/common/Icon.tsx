import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorToken, useTheme } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
