import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Layout';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: ReactNode;
}

/** A heading between the cards of a ScreenScroll. */
export function SectionHeader({ title, caption, action }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      ) : null}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', columnGap: 12, marginTop: space.sectionGap - space.cardGap, marginBottom: -4 },
});
