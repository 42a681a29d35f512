import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Units } from '../../api/generated';
import { zUnits } from '../../api/generated/zod.gen';
import { useBanner } from '../../hooks/useBanner';
import { useUnits } from '../../hooks/useProfile';
import { useProfileUpdate } from '../../hooks/useProfileUpdate';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/errorText';
import { type ThemePreference, usePreferenceStore } from '../../stores/preferenceStore';
import { space } from '../../theme';
import { AppText, type ChoiceGroupProps, IconDisc, type IconName, Row, SegmentedControl, SwitchRow } from '../common';
import { ProfileSection } from './ProfileSection';

const SEGMENT_WIDTH = 59;
const THEMES: ThemePreference[] = ['auto', 'light', 'dark'];
const THEME_OPTIONS = THEMES.map((value) => ({ value, label: t(`profile.preferences.themes.${value}`) }));
const UNIT_OPTIONS = zUnits.options.map((value) => ({ value, label: value }));

/** The control moves under the label when large text leaves no room beside it. */
function ChoiceRow<Value>({ icon, ...choiceProps }: ChoiceGroupProps<Value> & { icon: IconName }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={8} justify="space-between" style={styles.row}>
      <Row gap={12}>
        <IconDisc icon={icon} />
        <AppText variant="bodyStrong">{choiceProps.label}</AppText>
      </Row>
      <View style={{ width: choiceProps.options.length * SEGMENT_WIDTH * Math.max(1, fontScale), maxWidth: '100%' }}>
        <SegmentedControl {...choiceProps} />
      </View>
    </Row>
  );
}

export function PreferencesSection(): ReactElement {
  const showBanner = useBanner();
  const savedUnits = useUnits();
  const update = useProfileUpdate();
  const { theme, isSpeechEnabled } = usePreferenceStore();
  const pendingUnits = update.isPending ? update.variables.units : null;

  function changeUnits(units: Units): void {
    const title = t('profile.preferences.unitsFailed');
    update.mutate(
      { units },
      { onError: (error) => showBanner({ tone: 'danger', title, message: getErrorText(error) }) },
    );
  }

  return (
    <ProfileSection title={t('profile.preferences.title')}>
      <ChoiceRow
        icon="speedometer-outline"
        label={t('profile.preferences.units')}
        options={UNIT_OPTIONS}
        value={pendingUnits ?? savedUnits}
        onChange={changeUnits}
      />
      <ChoiceRow
        icon="contrast"
        label={t('profile.preferences.theme')}
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => usePreferenceStore.setState({ theme: value })}
      />
      <SwitchRow
        leading={<IconDisc icon="volume-medium-outline" />}
        title={t('profile.preferences.speech')}
        subtitle={t('profile.preferences.speechDetail')}
        value={isSpeechEnabled}
        onChange={(value) => usePreferenceStore.setState({ isSpeechEnabled: value })}
      />
    </ProfileSection>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', paddingVertical: 8, paddingHorizontal: space.cardPadding },
});
