import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { undoAcceptance, undoDisqualification, undoManualTime } from '../../api/generated';
import { formatElapsedTime, joinDetails } from '../../domain/format';
import { t } from '../../i18n';
import { useTheme } from '../../theme';
import { BottomSheet, ErrorNotice, IconDisc, ListCard, ListRow } from '../common';
import { DisqualifySheet } from './DisqualifySheet';
import type { EntrySheetProps } from './entrySheetProps';
import { ManualTimeSheet } from './ManualTimeSheet';
import { RemoveEntrySheet } from './RemoveEntrySheet';

const UNDO_REQUESTS = { undoManualTime, undoAcceptance, undoDisqualification };

type UndoAction = keyof typeof UNDO_REQUESTS;

export function EntryMenuSheet({ raceId, entry, onSaved, onClose }: EntrySheetProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [openSheet, setOpenSheet] = useState<'manualTime' | 'disqualify' | 'remove' | null>(null);
  const { bib } = entry;
  const undo = useMutation({
    mutationFn: (action: UndoAction) => UNDO_REQUESTS[action]({ path: { race_id: raceId, bib } }),
    onSuccess: onSaved,
  });
  const sheetProps = { raceId, entry, onSaved, onClose: () => setOpenSheet(null) };
  const gpsTimeText =
    entry.gpsTimeS != null && t('organizer.entry.gpsTime', { time: formatElapsedTime(entry.gpsTimeS) });

  function openSplits(): void {
    onClose();
    navigation.navigate('AthleteSplits', { raceId, bib });
  }

  function renderUndoRow(action: UndoAction, reason?: string): ReactElement {
    return (
      <ListRow
        leading={<IconDisc icon="arrow-undo-outline" />}
        title={t(`organizer.entry.${action}`)}
        subtitle={reason}
        trailing={undo.isPending && undo.variables === action && <ActivityIndicator color={colors.textMuted} />}
        onPress={() => {
          if (!undo.isPending) undo.mutate(action);
        }}
      />
    );
  }

  return (
    <BottomSheet
      title={entry.name}
      subtitle={joinDetails(t('common.bib', { bib }), entry.categoryName, gpsTimeText)}
      onClose={onClose}
    >
      <ErrorNotice title={t('common.actionFailed')} error={undo.error} />
      <ListCard>
        {entry.lastCheckpointOrder != null && !entry.dqReason && (
          <ListRow
            leading={<IconDisc icon="stats-chart-outline" />}
            title={t('organizer.entry.splits')}
            onPress={openSplits}
          />
        )}
        {!entry.dqReason && (
          <ListRow
            leading={<IconDisc icon="stopwatch-outline" />}
            title={t(entry.manualTimeReason ? 'organizer.entry.changeTime' : 'organizer.entry.enterTime')}
            onPress={() => setOpenSheet('manualTime')}
          />
        )}
        {entry.manualTimeReason != null && renderUndoRow('undoManualTime', entry.manualTimeReason)}
        {entry.review?.isAccepted && renderUndoRow('undoAcceptance')}
        {entry.dqReason ? (
          renderUndoRow('undoDisqualification', entry.dqReason)
        ) : (
          <ListRow
            leading={<IconDisc icon="ban-outline" tone="danger" />}
            title={t('organizer.entry.disqualify')}
            titleColor="danger"
            onPress={() => setOpenSheet('disqualify')}
          />
        )}
        <ListRow
          leading={<IconDisc icon="person-remove-outline" tone="danger" />}
          title={t('organizer.entry.remove')}
          titleColor="danger"
          onPress={() => setOpenSheet('remove')}
        />
      </ListCard>
      {openSheet === 'manualTime' && <ManualTimeSheet {...sheetProps} />}
      {openSheet === 'disqualify' && <DisqualifySheet {...sheetProps} />}
      {openSheet === 'remove' && <RemoveEntrySheet {...sheetProps} />}
    </BottomSheet>
  );
}
