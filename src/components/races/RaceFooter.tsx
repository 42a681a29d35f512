import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RaceDetail } from '../../api/generated';
import { getPrimaryAction, type RaceAction } from '../../domain/raceEntry';
import { getRacePhase } from '../../domain/raceWindow';
import { t } from '../../i18n';
import { ActionButton, ActionFooter, Row } from '../common';

interface RaceFooterProps {
  race: RaceDetail;
  nowMs: number;
  onRegister: () => void;
  onRun: () => void;
}

export function RaceFooter({ race, nowMs, onRegister, onRun }: RaceFooterProps): ReactElement {
  const navigation = useNavigation();
  const params = { raceId: race.id };
  const handlers: Record<RaceAction, () => void> = {
    register: onRegister,
    run: onRun,
    resumeDraft: () => navigation.navigate('RaceEditor', params),
    liveRanking: () => navigation.navigate('LiveRanking', params),
    results: () => navigation.navigate('Results', params),
  };
  const phase = getRacePhase(race, nowMs);
  const primaryAction = getPrimaryAction(race, nowMs);
  const isRankingPrimary = primaryAction === 'liveRanking';

  return (
    <ActionFooter>
      {!isRankingPrimary && (
        <ActionButton label={t(`races.detail.${primaryAction}`)} onPress={handlers[primaryAction]} />
      )}
      {phase !== 'draft' && phase !== 'closed' && (
        <Row gap={8} align="stretch">
          {(['liveRanking', 'results'] as const).map((action) => (
            <ActionButton
              key={action}
              variant={action === primaryAction ? 'primary' : 'secondary'}
              isCompact={!isRankingPrimary}
              label={t(`races.detail.${action}`)}
              onPress={handlers[action]}
              style={styles.halfWidth}
            />
          ))}
        </Row>
      )}
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flex: 1 },
});
