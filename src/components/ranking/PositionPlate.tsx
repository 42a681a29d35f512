import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { EMPTY_CELL_TEXT } from '../../domain/format';
import { medalColors } from '../../theme';
import { AppText } from '../common';

export const POSITION_WIDTH = 32;
const PLATE_HEIGHT = 28;
const DIGIT_COUNT_AT_FULL_SIZE = 2.7;

interface PositionPlateProps {
  position: number | null;
  /** False draws positions 1 to 3 as plain numbers. */
  canWinMedal?: boolean;
}

/** A position, on a slanted medal plate from 1 to 3. */
export function PositionPlate({ position, canWinMedal = true }: PositionPlateProps): ReactElement {
  const medalColor = position !== null && canWinMedal ? medalColors[position - 1] : undefined;
  return (
    <View style={styles.plate}>
      {medalColor && (
        <Svg width={POSITION_WIDTH} height={PLATE_HEIGHT} style={styles.medal}>
          <Polygon
            points="7,2 30,2 25,26 2,26"
            fill={medalColor}
            stroke={medalColor}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        </Svg>
      )}
      <AppText
        variant="displaySm"
        color={medalColor ? 'onBrand' : 'textPrimary'}
        fitLength={DIGIT_COUNT_AT_FULL_SIZE}
        allowFontScaling={false}
      >
        {position ?? EMPTY_CELL_TEXT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { width: POSITION_WIDTH, minHeight: PLATE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  medal: { position: 'absolute' },
});
