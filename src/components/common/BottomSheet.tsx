import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Animated, PanResponder, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { t } from '../../i18n';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, radius, space } from '../../theme';
import { AppText, MaxFontScaleContext } from './AppText';
import { acceptTap } from './doubleTap';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ModalLayer } from './ModalLayer';

const ENTRY_OFFSET = 320;
const DISMISS_DRAG_DISTANCE = 80;
const SPRING_CONFIG = { toValue: 0, damping: 18, stiffness: 160, overshootClamping: true, useNativeDriver: true };

interface BottomSheetProps {
  /** Adds a header with a close button. */
  title?: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet that is open while it is mounted. */
export function BottomSheet({ title, subtitle, onClose, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));

  useEffect(() => {
    if (!isMotionReduced) Animated.spring(offset, SPRING_CONFIG).start();
  }, [isMotionReduced, offset]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy }) => {
          if (isMotionReduced) offset.setValue(0);
          else Animated.spring(offset, SPRING_CONFIG).start();
          if (dy > DISMISS_DRAG_DISTANCE) onClose();
        },
      }),
    [isMotionReduced, offset, onClose],
  );

  return (
    <ModalLayer onRequestClose={onClose}>
      <View style={[styles.backdrop, { paddingTop: insets.top + 12 }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={(event) => {
            if (acceptTap(event)) onClose();
          }}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, { transform: [{ translateY: offset }] }]}>
          <View {...panHandlers} style={styles.header}>
            <View style={styles.handle} />
            {title ? (
              <Row gap={12}>
                <Column flex={1} gap={2}>
                  <AppText
                    role="heading"
                    variant="title"
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  >
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText
                      variant="caption"
                      color="textMuted"
                      numberOfLines={2}
                      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                    >
                      {subtitle}
                    </AppText>
                  ) : null}
                </Column>
                <IconButton isFilled icon="close" iconSize={20} label={t('common.close')} onPress={onClose} />
              </Row>
            ) : null}
          </View>
          <FormScrollView
            bounces={false}

            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 12 }]}
          >
            {/* A sheet that opens from a footer must not inherit its limit. */}
            <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
          </FormScrollView>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    borderTopWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  header: { gap: 14, paddingTop: 12, paddingBottom: 16, paddingHorizontal: space.gutter },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.borderControl,
  },
  content: { gap: 16, paddingHorizontal: space.gutter },
}));
