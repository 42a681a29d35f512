import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SummaryAction, SummaryRun } from '../../domain/runSummary';
import { useBanner } from '../../hooks/useBanner';
import { useRunSubmission } from '../../hooks/useRunSubmission';
import { t } from '../../i18n';
import { ActionButton, ActionFooter, type IconName, Row } from '../common';
import { DiscardRunSheet } from './DiscardRunSheet';
import { SubmissionFailure } from './SubmissionFailure';
import { SubmitToRaceSheet } from './SubmitToRaceSheet';

const ACTION_ICONS: Record<SummaryAction, IconName> = {
  save: 'bookmark-outline',
  submit: 'flag',
  viewResult: 'podium-outline',
  sticker: 'image-outline',
  discard: 'trash-outline',
};

interface SummaryFooterProps {
  run: SummaryRun;
  /** The first one is primary. */
  actions: SummaryAction[];
}

export function SummaryFooter({ run, actions }: SummaryFooterProps): ReactElement {
  const navigation = useNavigation();
  const showBanner = useBanner();
  const submission = useRunSubmission(run.id);
  const [openSheet, setOpenSheet] = useState<'submit' | 'discard' | null>(null);
  const { race } = run;

  const handlers: Record<SummaryAction, () => void> = {
    // A finished run is already stored, so that closing the app on this screen loses nothing.
    save: () => {
      showBanner({ tone: 'success', title: t('summary.saved') });
      navigation.goBack();
    },
    submit: () => (race?.isCounted ? submission.mutate({ raceId: race.id }) : setOpenSheet('submit')),
    viewResult: () => race && navigation.navigate('AthleteSplits', { raceId: race.id, bib: race.bib }),
    sticker: () => navigation.navigate('Sticker', { runId: run.id }),
    discard: () => setOpenSheet('discard'),
  };

  return (
    <ActionFooter>
      <SubmissionFailure submission={submission} />
      <Row gap={8} style={styles.actions}>
        {actions.map((action, index) => {
          const isPrimary = index === 0;
          const secondaryVariant = action === 'discard' ? 'danger' : 'secondary';
          return (
            <ActionButton
              key={action}
              variant={isPrimary ? 'primary' : secondaryVariant}
              isCompact={!isPrimary}
              icon={ACTION_ICONS[action]}
              label={t(`summary.actions.${action}.${isPrimary ? 'label' : 'shortLabel'}`)}
              accessibilityLabel={t(`summary.actions.${action}.label`)}
              isBusy={action === 'submit' && submission.isPending}
              onPress={handlers[action]}
              style={isPrimary ? styles.primary : styles.secondary}
            />
          );
        })}
      </Row>
      {openSheet === 'submit' && <SubmitToRaceSheet run={run} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'discard' && <DiscardRunSheet run={run} onClose={() => setOpenSheet(null)} />}
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  primary: { width: '100%' },
  secondary: { flexGrow: 1, minWidth: '30%', paddingHorizontal: 8 },
});
