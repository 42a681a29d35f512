import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import type { NextCheckpoint } from '../../domain/checkpointEstimate';
import { getCheckpointState, type PassageTimesS } from '../../domain/checkpoints';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { type CheckpointDistance, formatCheckpointName } from '../../i18n/labels';
import { type ColorToken, createThemedStyles } from '../../theme';
import { AppText, Column } from '../common';
import { CheckpointIcon, type CheckpointIconKind } from '../map/CheckpointIcon';

const MAX_VISIBLE_COUNT = 6;
const LARGE_TEXT_VISIBLE_COUNT = 4;
const LABEL_COLORS: Partial<Record<CheckpointIconKind, ColorToken>> = { missed: 'warning', next: 'textPrimary' };

interface CheckpointStripProps {
  checkpoints: CheckpointDistance[];
  /** Omit it to show a course that has not been run. */
  passageTimesS?: PassageTimesS;
  /** Set during a run. While the phone is offline, it can lie beyond checkpoints that have no passage yet. */
  nextCheckpoint?: NextCheckpoint;
}

function getIconKind(
  { checkpoints, passageTimesS, nextCheckpoint }: CheckpointStripProps,
  order: number,
): CheckpointIconKind {
  if (order === checkpoints.length - 1) return 'finish';
  if (!passageTimesS) return order === 0 ? 'start' : 'later';
  if (order === nextCheckpoint?.order) return 'next';
  const state = getCheckpointState(order, passageTimesS);
  return state === 'next' ? 'later' : state;
}

/** The checkpoints on a line. A long course scrolls, and follows the next checkpoint during a run. */
export function CheckpointStrip(props: CheckpointStripProps): ReactElement {
  const { checkpoints, passageTimesS, nextCheckpoint } = props;
  const styles = useStyles();
  const units = useUnits();
  const { width, onLayout } = useLayoutSize();
  const scrollView = useRef<ScrollView>(null);

  const visibleCount = useHasLargeText() ? LARGE_TEXT_VISIBLE_COUNT : MAX_VISIBLE_COUNT;
  // Half a cell at the edge shows that the strip scrolls.
  const cellWidth = width / (checkpoints.length > visibleCount ? visibleCount - 0.5 : checkpoints.length);
  const legCount = checkpoints.length - 1;
  const nextOrder = nextCheckpoint?.order ?? passageTimesS?.length ?? 0;
  const coveredLegCount = Math.min(legCount, Math.max(0, nextOrder - 1 + (nextCheckpoint?.legFraction ?? 0)));
  const scrollOffset = nextCheckpoint ? Math.max(0, (nextOrder + 0.5) * cellWidth - width / 2) : 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      style={styles.strip}
    >
      <View style={[styles.line, { left: cellWidth / 2, width: legCount * cellWidth }]}>
        <View style={[styles.coveredLine, { width: coveredLegCount * cellWidth }]} />
      </View>
      {checkpoints.map((_, order) => {
        const kind = getIconKind(props, order);
        const name = formatCheckpointName(checkpoints, order, units);
        const label = passageTimesS
          ? `${name}, ${t(`common.checkpoint.${getCheckpointState(order, passageTimesS)}`)}`
          : name;
        return (
          <Column key={order} accessible aria-label={label} align="center" gap={5} style={{ width: cellWidth }}>
            <CheckpointIcon kind={kind} />
            <AppText variant="footnote" color={LABEL_COLORS[kind] ?? 'textMuted'} fitLength={8}>
              {kind === 'missed' ? t('common.checkpoint.missed') : name}
            </AppText>
          </Column>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  line: { position: 'absolute', top: 10, backgroundColor: colors.borderSubtle },
  coveredLine: { height: 4, backgroundColor: colors.brandStroke },
}));
