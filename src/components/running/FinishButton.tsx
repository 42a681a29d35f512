import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { t } from '../../i18n';
import { createThemedStyles, durationMs, MAX_COMPACT_FONT_SCALE, radius, useTheme } from '../../theme';
import { AppText, Column, ConfirmationSheet, Icon } from '../common';

const RING_WIDTH = 4;
const RING_GAP = 4;
const FRAME_INTERVAL_MS = 16;

interface FinishButtonProps {
  /** The outer diameter of the ring. */
  size: number;
  onFinish: () => void;
}

function Ring({ size, color, fraction }: { size: number; color: string; fraction: number }): ReactElement {
  const ringRadius = (size - RING_WIDTH) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  return (
    <Svg width={size} height={size} style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={ringRadius}
        fill="none"
        stroke={color}
        strokeWidth={RING_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[circumference * fraction, circumference]}
      />
    </Svg>
  );
}

/** Fills from the moment it is mounted. Pressable's onLongPress is not used: a finger that moves 10 pt cancels it. */
function FillingRing({ size, onFinish }: FinishButtonProps): ReactElement {
  const { colors } = useTheme();
  const [fraction, setFraction] = useState(0);
  const handleFilled = useEffectEvent(onFinish);

  useEffect(() => {
    const startMs = performance.now();
    const frameTimer = setInterval(
      () => setFraction((performance.now() - startMs) / durationMs.finishLongPress),
      FRAME_INTERVAL_MS,
    );
    const finishTimer = setTimeout(() => handleFilled(), durationMs.finishLongPress);
    return () => {
      clearInterval(frameTimer);
      clearTimeout(finishTimer);
    };
  }, []);

  return <Ring size={size} color={colors.brandStroke} fraction={fraction} />;
}

/** Finishes after a long press. A screen reader cannot hold a press, so its activation asks for confirmation. */
export function FinishButton({ size, onFinish }: FinishButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    onFinish();
  }

  return (
    <Column gap={4} align="center" flex={1}>
      <Pressable
        role="button"
        aria-label={t('run.live.finish')}
        accessibilityActions={[{ name: 'activate', label: t('run.live.finish') }]}
        onAccessibilityAction={() => setIsConfirming(true)}
        // VoiceOver reports a double tap here, and TalkBack as the activate action.
        onAccessibilityTap={() => setIsConfirming(true)}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={{ width: size, height: size, padding: RING_WIDTH + RING_GAP }}
      >
        <Ring size={size} color={colors.borderSubtle} fraction={1} />
        {isPressed && <FillingRing size={size} onFinish={onFinish} />}
        <View style={styles.disc}>
          <Icon name="stop" size={32} />
        </View>
      </Pressable>
      <AppText aria-hidden variant="captionStrong" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t(isPressed ? 'run.live.keepHolding' : 'run.live.holdToFinish')}
      </AppText>
      {isConfirming && (
        <ConfirmationSheet
          icon="stop"
          tone="brand"
          title={t('run.live.confirmFinish.title')}
          message={t('run.live.confirmFinish.message')}
          confirmLabel={t('run.live.confirmFinish.confirm')}
          cancelLabel={t('run.live.confirmFinish.cancel')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceInset,
  },
}));
