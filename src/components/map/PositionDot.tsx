import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme';

/** The runner's position. A stale position is grey and has no halo. */
export function PositionDot({ isStale }: { isStale: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={40} height={40}>
      {!isStale && <Circle cx={20} cy={20} r={20} fill={colors.brand} opacity={0.28} />}
      <Circle
        cx={20}
        cy={20}
        r={8}
        fill={isStale ? colors.borderControl : colors.brand}
        stroke={colors.bibPaper}
        strokeWidth={3}
      />
    </Svg>
  );
}
