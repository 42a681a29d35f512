import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { t } from '../../i18n';
import { getErrorText } from '../../i18n/errorText';
import { type Tone, useTheme } from '../../theme';
import { CheckpointIcon } from '../map/CheckpointIcon';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';

const ARTWORK_SIZE = { width: 228, height: 108 };
const DOTTED_COURSE_PATH = 'M28 96H42Q54 96 54 84V66Q54 54 66 54H162Q174 54 174 42V24Q174 12 186 12H202';

interface StatePanelProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** What the user can do next. */
  children?: ReactNode;
}

export function StateText({ title, message }: Pick<StatePanelProps, 'title' | 'message'>): ReactElement {
  return (
    <Column gap={6}>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </Column>
  );
}

/** The empty or error state of a screen. It centers itself in a ScreenScroll. */
export function StatePanel({ icon, tone = 'brand', title, message, children }: StatePanelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap={16} justify="center" style={styles.panel}>
      <View aria-hidden style={styles.artwork}>
        <Svg {...ARTWORK_SIZE} style={StyleSheet.absoluteFill}>
          <Path
            d={DOTTED_COURSE_PATH}
            fill="none"
            stroke={colors.borderControl}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray="0.1 8"
          />
        </Svg>
        <View style={styles.start}>
          <CheckpointIcon kind="start" />
        </View>
        <IconDisc icon={icon} tone={tone} size={88} />
        <View style={styles.finish}>
          <CheckpointIcon kind="finish" />
        </View>
      </View>
      <StateText title={title} message={message} />
      <Column gap={8} style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

interface ErrorPanelProps {
  title: string;
  error: unknown;
  isRetrying: boolean;
  onRetry: () => void;
}

export function ErrorPanel({ title, error, isRetrying, onRetry }: ErrorPanelProps): ReactElement {
  return (
    <StatePanel icon="cloud-offline-outline" tone="danger" title={title} message={getErrorText(error)}>
      <ActionButton icon="refresh" label={t('common.tryAgain')} isBusy={isRetrying} onPress={onRetry} />
    </StatePanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingVertical: 24, paddingHorizontal: 12 },
  artwork: { ...ARTWORK_SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center', marginBottom: 12 },
  start: { position: 'absolute', left: 0, bottom: 0 },
  finish: { position: 'absolute', right: 0, top: 0 },
  actions: { alignSelf: 'center', width: '100%', maxWidth: 304 },
});
