import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { t } from '../../i18n';
import { type ColorToken, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Layout';

const PIN_OFFSETS = [15, 81];

interface WordmarkProps {
  logoSize?: number;
  color?: ColorToken;
}

/** The logo of assets/logo.svg beside the app's name. */
export function Wordmark({ logoSize = 36, color }: WordmarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap={logoSize / 4}>
      <Svg width={logoSize} height={logoSize} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={colors.brand} />
        {PIN_OFFSETS.flatMap((x) =>
          PIN_OFFSETS.map((y) => <Circle key={`${x},${y}`} cx={x} cy={y} r={3} fill={colors.onBrand} />),
        )}
        <Path
          d="M65 27.5H47a20.5 20.5 0 0 0 0 41h18"
          transform="translate(8.5) skewX(-10)"
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={12}
        />
        <Circle cx={66} cy={48} r={8} fill={colors.bibPaper} />
      </Svg>
      <AppText
        variant="displayMd"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: logoSize * 0.8, lineHeight: logoSize }}
      >
        {t('common.appName')}
      </AppText>
    </Row>
  );
}
