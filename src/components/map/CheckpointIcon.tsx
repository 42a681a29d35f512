import type { ReactElement } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import type { CheckpointState } from '../../domain/checkpoints';
import type { MarkerKind } from '../../domain/mapMarkers';
import { type Colors, fontFamilies, useTheme } from '../../theme';

export type CheckpointIconKind = MarkerKind | CheckpointState;

const CHEQUER_PATH =
  'M9 6h3v3H9zM15 6.8l2.2 2.2H15zM6 9h3v3H6zM12 9h3v3h-3zM9 12h3v3H9zM15 12h3v3h-3zM6.8 15H9v2.2zM12 15h3v3h-3z';
const GLYPH_STROKE = { fill: 'none', strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const CENTER = { cx: 12, cy: 12 };

interface CheckpointIconProps {
  kind: CheckpointIconKind;
  /** Shown by the `numbered` and `upcoming` kinds. */
  order?: number;
  size?: number;
}

function renderOrder(order: number, fill: string): ReactElement {
  const fontSize = order > 99 ? 8 : 11;
  return (
    <Text
      x={12}
      y={12 + fontSize * 0.36}
      textAnchor="middle"
      fontFamily={fontFamilies.bold}
      fontSize={fontSize}
      fill={fill}
    >
      {order}
    </Text>
  );
}

function renderShapes(kind: CheckpointIconKind, order: number, colors: Colors): ReactElement {
  switch (kind) {
    case 'start':
      return <Circle {...CENTER} r={7} fill={colors.surfaceRaised} stroke={colors.success} strokeWidth={4} />;
    case 'later':
      return <Circle {...CENTER} r={7} fill={colors.surfaceRaised} stroke={colors.borderControl} strokeWidth={2} />;
    case 'finish':
    case 'startAndFinish':
      return (
        <>
          <Circle
            {...CENTER}
            r={kind === 'finish' ? 10.5 : 12}
            fill={kind === 'finish' ? colors.onBrand : colors.success}
          />
          <Circle {...CENTER} r={9} fill={colors.bibPaper} />
          <Path d={CHEQUER_PATH} fill={colors.onBrand} />
        </>
      );
    case 'numbered':
      return (
        <>
          <Circle {...CENTER} r={10.5} fill={colors.textPrimary} stroke={colors.background} strokeWidth={1.5} />
          {renderOrder(order, colors.background)}
        </>
      );
    case 'upcoming':
      return (
        <>
          <Circle {...CENTER} r={10} fill={colors.background} stroke={colors.textPrimary} strokeWidth={1.5} />
          {renderOrder(order, colors.textPrimary)}
        </>
      );
    case 'passed':
      return (
        <>
          <Circle {...CENTER} r={10} fill={colors.brand} />
          <Path {...GLYPH_STROKE} d="M8 12.3l2.8 2.7L16 9.3" stroke={colors.onBrand} />
        </>
      );
    case 'missed':
      return (
        <>
          <Circle
            {...CENTER}
            r={9.5}
            fill={colors.warningTint}
            stroke={colors.warning}
            strokeWidth={1.5}
            strokeDasharray="3 2"
          />
          <Path {...GLYPH_STROKE} d="M9 9l6 6M15 9l-6 6" stroke={colors.warning} />
        </>
      );
    case 'next':
      return (
        <>
          <Circle {...CENTER} r={9} fill={colors.surfaceRaised} stroke={colors.brandStroke} strokeWidth={2.5} />
          <Circle {...CENTER} r={3.5} fill={colors.brandStroke} />
        </>
      );
  }
}

/** The symbol of a checkpoint on maps, strips and tables. */
export function CheckpointIcon({ kind, order = 0, size = 24 }: CheckpointIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      {renderShapes(kind, order, colors)}
    </Svg>
  );
}
