import type { ReactElement, ReactNode } from 'react';

import { createThemedStyles, radius } from '../../theme';
import { AppText, Column, RadioMark, Row, Touchable } from '../common';

interface ChoiceCardProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  /** Shown edge to edge above the row. */
  header?: ReactNode;
  /** Shown under the row. */
  children?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a radio group of races or challenges. */
export function ChoiceCard(props: ChoiceCardProps): ReactElement {
  const { title, subtitle, header, isSelected } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${subtitle}`}
      onPress={props.onSelect}
      style={[styles.card, isSelected && styles.selected, Boolean(header) && styles.panel]}
    >
      {header}
      <Column gap={10} style={styles.body}>
        <Row gap={12}>
          {props.leading}
          <Column flex={1} gap={2}>
            <AppText variant={header ? 'heading' : 'bodyStrong'} numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          </Column>
          <RadioMark isSelected={isSelected} />
        </Row>
        {props.children}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  selected: { padding: 0, borderWidth: 2, borderColor: colors.brandStroke },
  panel: { flexGrow: 1, borderRadius: radius.panel },
  body: { paddingVertical: 13, paddingHorizontal: 14 },
}));
