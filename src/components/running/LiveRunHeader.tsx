import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { RunTarget } from '../../domain/runTarget';
import { MAX_ACCURACY_M } from '../../domain/trackFilter';
import { useRunStore } from '../../hooks/useRunStore';
import { t } from '../../i18n';
import { formatTargetName } from '../../i18n/runLabels';
import { type ColorToken, createThemedStyles, MAX_COMPACT_FONT_SCALE, radius } from '../../theme';
import { AppText, BibTag, Icon, IconButton, Row } from '../common';
import { WithdrawConsentSheet } from '../profile/WithdrawConsentSheet';

function describeSignal(isGpsLost: boolean, meters: number | null): { color: ColorToken; text: string } {
  if (isGpsLost) return { color: 'danger', text: t('run.live.noGps') };
  if (meters === null) return { color: 'warning', text: t('run.live.gpsSearching') };
  return { color: meters <= MAX_ACCURACY_M ? 'success' : 'warning', text: t('run.live.gpsAccuracy', { meters }) };
}

interface LiveRunHeaderProps {
  target: RunTarget;
  isGpsLost: boolean;
}

export function LiveRunHeader({ target, isGpsLost }: LiveRunHeaderProps): ReactElement {
  const styles = useStyles();
  const meters = useRunStore(({ activeRun }) => (activeRun?.accuracyM ? Math.ceil(activeRun.accuracyM) : null));
  const [isWithdrawingConsent, setIsWithdrawingConsent] = useState(false);
  const signal = describeSignal(isGpsLost, meters);
  return (
    <Row gap={8}>
      <Row gap={6} style={styles.signal}>
        <Icon name="ellipse" size={9} color={signal.color} />
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {signal.text}
        </AppText>
      </Row>
      {/* Profile cannot be reached during a run, and consent can be withdrawn at any time. */}
      <View style={styles.consentButton}>
        <IconButton
          icon="shield-checkmark-outline"
          iconSize={20}
          color="textMuted"
          label={t('profile.privacy.consent')}
          onPress={() => setIsWithdrawingConsent(true)}
        />
      </View>
      <AppText role="heading" variant="captionStrong" align="right" numberOfLines={1} style={styles.name}>
        {formatTargetName(target)}
      </AppText>
      {target.kind === 'race' && <BibTag bib={target.race.bib} />}
      {isWithdrawingConsent && <WithdrawConsentSheet onClose={() => setIsWithdrawingConsent(false)} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  signal: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  consentButton: { marginVertical: -4, marginHorizontal: -8 },
  name: { flex: 1 },
}));
