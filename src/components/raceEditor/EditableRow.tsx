import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { MIN_TARGET_SIZE, space } from '../../theme';
import { Icon, Row, Touchable } from '../common';

interface EditableRowProps {
  /** The row's content as one phrase, for screen readers. */
  label: string;
  /** Undefined makes the row read-only. */
  onEdit: (() => void) | undefined;
  children: ReactNode;
}

/** A compact list row whose children wrap under large text. */
export function EditableRow({ label, onEdit, children }: EditableRowProps): ReactElement {
  const content = (
    <Row flex={1} style={styles.content}>
      {children}
    </Row>
  );
  if (!onEdit) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
        <Icon name="lock-closed-outline" size={18} color="borderControl" />
      </View>
    );
  }
  return (
    <Touchable aria-label={t('raceEditor.edit', { label })} onPress={onEdit} style={styles.row}>
      {content}
      <Icon name="create-outline" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    paddingHorizontal: space.cardPadding,
  },
  content: { flexWrap: 'wrap', columnGap: 8 },
});
