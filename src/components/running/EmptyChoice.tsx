import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { radius } from '../../theme';
import { Card, IconDisc, type IconName, StateText } from '../common';

interface EmptyChoiceProps {
  icon: IconName;
  title: string;
  message: string;
  /** The action that leads out of the empty state. */
  children: ReactNode;
}

/** An empty state that fits above the Start run button on a small phone, where a StatePanel does not. */
export function EmptyChoice({ icon, title, message, children }: EmptyChoiceProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconDisc icon={icon} tone="brand" size={useIsShortScreen() ? 56 : 88} />
      <View style={styles.text}>
        <StateText title={title} message={message} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 16, alignItems: 'center', justifyContent: 'center', borderRadius: radius.panel },
  text: { maxWidth: 260 },
});
