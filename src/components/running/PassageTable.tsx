import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { findLeg, getCheckpointState, type PassageTimesS } from '../../domain/checkpoints';
import { EMPTY_CELL_TEXT, formatElapsedTime, joinDetails, joinSpokenParts } from '../../domain/format';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { type CheckpointDistance, formatCheckpointName, formatOrdinal, formatSpokenDuration } from '../../i18n/labels';
import { space } from '../../theme';
import { AppText, ListCard, Row, StatusTag } from '../common';
import { CheckpointIcon, type CheckpointIconKind } from '../map/CheckpointIcon';

interface PassageTableProps {
  checkpoints: CheckpointDistance[];
  passageTimesS: PassageTimesS;
  /** The athlete's position at each checkpoint. Adds the Rank column. */
  positions?: (number | null)[];
}

interface PassageRowProps extends PassageTableProps {
  order: number;
  timeWidth: number;
}

function getIconKind({ checkpoints, passageTimesS, order }: PassageRowProps): CheckpointIconKind {
  const state = getCheckpointState(order, passageTimesS);
  if (state === 'next') return 'later';
  return state === 'passed' && order === checkpoints.length - 1 ? 'finish' : state;
}

/** Replaces the columns under large text, so each figure carries its own label. */
function StackedFigures({
  timeS,
  splitS,
  position,
}: {
  timeS: number;
  splitS?: number;
  position?: number | null;
}): ReactElement {
  const details = joinDetails(
    splitS !== undefined && `${t('common.passages.split')} ${formatElapsedTime(splitS)}`,
    position != null && formatOrdinal(position),
  );
  return (
    <>
      <AppText variant="metricSm" style={styles.stackedTime}>
        {formatElapsedTime(timeS)}
      </AppText>
      {details ? (
        <AppText variant="caption" color="textMuted" style={styles.stackedDetails}>
          {details}
        </AppText>
      ) : null}
    </>
  );
}

function PassageRow(props: PassageRowProps): ReactElement {
  const { checkpoints, passageTimesS, positions, order, timeWidth } = props;
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  const name = formatCheckpointName(checkpoints, order, units);
  const timeS = passageTimesS[order];
  const position = positions?.[order];
  const leg = findLeg(order, passageTimesS);
  const isMissed = timeS === null;
  const absenceText = t(isMissed ? 'common.checkpoint.missed' : 'common.checkpoint.later');
  const spokenLabel = joinSpokenParts(
    name,
    timeS == null ? absenceText : formatSpokenDuration(timeS),
    position != null && formatOrdinal(position),
  );

  return (
    <Row gap={8} accessible aria-label={spokenLabel} style={styles.row}>
      <CheckpointIcon kind={getIconKind(props)} />
      <Row flex={1} align="baseline" style={styles.name}>
        <AppText variant="bodyStrong" color={timeS === undefined ? 'textMuted' : 'textPrimary'}>
          {name}
        </AppText>
        {leg && leg.fromOrder < order - 1 && (
          <AppText variant="caption" color="textMuted">
            {t('common.passages.from', { checkpoint: formatCheckpointName(checkpoints, leg.fromOrder, units) })}
          </AppText>
        )}
        {hasLargeText && timeS != null && <StackedFigures timeS={timeS} splitS={leg?.splitS} position={position} />}
      </Row>
      {isMissed && <StatusTag tone="warning" label={absenceText} />}
      {!isMissed && !hasLargeText && (
        <>
          {positions && (
            <AppText variant="caption" color="textMuted" style={styles.rank}>
              {position ?? EMPTY_CELL_TEXT}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted" style={styles.split}>
            {leg ? formatElapsedTime(leg.splitS) : EMPTY_CELL_TEXT}
          </AppText>
          <AppText variant="metricSm" align="right" style={{ minWidth: timeWidth }}>
            {timeS === undefined ? EMPTY_CELL_TEXT : formatElapsedTime(timeS)}
          </AppText>
        </>
      )}
    </Row>
  );
}

function TableHeader({ hasRank, timeWidth }: { hasRank: boolean; timeWidth: number }): ReactElement {
  return (
    <Row gap={8} aria-hidden style={[styles.row, styles.header]}>
      <AppText variant="label" color="textMuted" numberOfLines={1} style={styles.nameHeader}>
        {t('common.passages.checkpoint')}
      </AppText>
      {hasRank && (
        <AppText variant="label" color="textMuted" style={styles.rank}>
          {t('common.passages.rank')}
        </AppText>
      )}
      <AppText variant="label" color="textMuted" style={styles.split}>
        {t('common.passages.split')}
      </AppText>
      <AppText variant="label" color="textMuted" align="right" style={{ minWidth: timeWidth }}>
        {t('common.passages.time')}
      </AppText>
    </Row>
  );
}

export function PassageTable(props: PassageTableProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const hasHours = (props.passageTimesS.at(-1) ?? 0) >= 3600;
  const timeWidth = hasHours ? 78 : 56;
  return (
    <ListCard>
      {!hasLargeText && <TableHeader hasRank={props.positions !== undefined} timeWidth={timeWidth} />}
      {props.checkpoints.map((_, order) => (
        <PassageRow key={order} {...props} order={order} timeWidth={timeWidth} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, paddingHorizontal: space.cardPadding },
  header: { minHeight: 32 },
  nameHeader: { flex: 1 },
  name: { flexWrap: 'wrap', columnGap: 6, marginLeft: 4 },
  stackedTime: { marginLeft: 'auto' },
  stackedDetails: { width: '100%' },
  rank: { minWidth: 36, textAlign: 'right' },
  split: { minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
