import type { ReactElement } from 'react';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { t } from '../../i18n';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius } from '../../theme';
import { AppText, Column, Icon, Row, Touchable } from '../common';
import { FinishButton } from './FinishButton';

const PAUSE_BUTTON_MARGIN = 4;

interface RunControlsProps {
  isPaused: boolean;
  onTogglePause: () => void;
  onFinish: () => void;
}

export function RunControls({ isPaused, onTogglePause, onFinish }: RunControlsProps): ReactElement {
  const styles = useStyles();
  const pauseSize = useIsShortScreen() ? 68 : 88;
  const pauseLabel = t(isPaused ? 'run.live.resume' : 'run.live.pause');
  return (
    <Row align="flex-start" style={styles.controls}>
      <Column gap={4} align="center" flex={1}>
        <Touchable
          aria-label={pauseLabel}
          onPress={onTogglePause}
          style={[styles.pauseButton, { width: pauseSize, height: pauseSize }]}
        >
          <Icon name={isPaused ? 'play' : 'pause'} size={32} color="onBrand" />
        </Touchable>
        <AppText aria-hidden variant="captionStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {pauseLabel}
        </AppText>
      </Column>
      <FinishButton size={pauseSize + 2 * PAUSE_BUTTON_MARGIN} onFinish={onFinish} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { alignSelf: 'center', width: 272, paddingBottom: 8 },
  pauseButton: {
    margin: PAUSE_BUTTON_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
}));
