import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { t } from '../../i18n';
import { MAX_COMPACT_FONT_SCALE, space } from '../../theme';
import { AppText, Column, IconDisc, type IconName, Row, Touchable } from '../common';
import { StartButton } from './StartButton';

interface ShortcutButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface RunSetupActionsProps {
  canStart: boolean;
  isStarting: boolean;
  onStart: () => void;
  onImport: () => void;
  onJoinByCode: () => void;
}

function ShortcutButton({ icon, label, onPress }: ShortcutButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.shortcut}>
      <IconDisc icon={icon} size={48} />
      <AppText variant="footnote" color="textMuted" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function RunSetupActions(props: RunSetupActionsProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <Column gap={isShortScreen ? 6 : 12} style={[styles.actions, { paddingBottom: isShortScreen ? 8 : 24 }]}>
      <Row gap={16} justify="center">
        <ShortcutButton icon="watch-outline" label={t('run.setup.import')} onPress={props.onImport} />
        <StartButton
          label={t('run.setup.startRun')}
          isDisabled={!props.canStart}
          isBusy={props.isStarting}
          onPress={props.onStart}
        />
        <ShortcutButton icon="keypad-outline" label={t('common.joinByCode')} onPress={props.onJoinByCode} />
      </Row>
      <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('run.setup.locationOff')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: 8, paddingHorizontal: space.gutter },
  shortcut: { width: 92, gap: 6, marginTop: 20, alignItems: 'center' },
});
