import type { ReactElement } from 'react';

import type { RunTarget } from '../../domain/runTarget';
import { MAX_ACCURACY_M } from '../../domain/trackFilter';
import { useRunStore } from '../../hooks/useRunStore';
import { t } from '../../i18n';
import { formatTargetName } from '../../i18n/runLabels';
import { type ColorToken, createThemedStyles, radius } from '../../theme';
import { AppText, BibTag, Icon, Row } from '../common';

function describeSignal(isGpsLost: boolean, meters: number | null): { color: ColorToken; text: string } {
  if (isGpsLost) return { color: 'danger', text: t('run.live.noGps') };
  if (meters === null) return { color: 'warning', text: t('run.live.gpsSearching') };
  return { color: meters <= MAX_ACCURACY_M ? 'success' : 'warning', text: t('run.live.gpsAccuracy', { meters }) };
}

interface LiveRunHeaderProps {
  target: RunTarget;
  isGpsLost: boolean;
  isCompact: boolean;
}

export function LiveRunHeader({ target, isGpsLost, isCompact }: LiveRunHeaderProps): ReactElement {
  const styles = useStyles();
  const meters = useRunStore(({ activeRun }) => (activeRun?.accuracyM ? Math.ceil(activeRun.accuracyM) : null));
  const signal = describeSignal(isGpsLost, meters);
  return (
    <Row gap={8}>
      <Row gap={6} style={[styles.signal, { minHeight: isCompact ? 30 : 36 }]}>
        <Icon name="ellipse" size={9} color={signal.color} />
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.4}>
          {signal.text}
        </AppText>
      </Row>
      <AppText role="heading" variant="captionStrong" align="right" numberOfLines={1} style={styles.name}>
        {formatTargetName(target)}
      </AppText>
      {target.kind === 'race' && <BibTag bib={target.race.bib} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  signal: {
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  name: { flex: 1 },
}));
