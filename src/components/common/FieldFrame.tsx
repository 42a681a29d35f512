import type { ReactElement, ReactNode } from 'react';

import { useLiveRegion } from '../../hooks/useAnnouncement';
import { createThemedStyles, radius } from '../../theme';
import { AppText } from './AppText';
import { useFieldTracking } from './FormScrollView';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  /** Shown at the end of the label's line. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused: boolean;
  children: ReactNode;
}

export function FieldError({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  useLiveRegion(message);
  return (
    <Row gap={6} align="flex-start" role="alert" aria-live="polite" accessible>
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText variant="captionStrong" color="danger" style={styles.text}>
        {message}
      </AppText>
    </Row>
  );
}

/** The label, box, hint and error around any input. */
export function FieldFrame({
  label,
  isLabelHidden,
  labelAccessory,
  hint,
  error,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  const fieldRef = useFieldTracking(isFocused);
  return (
    <Column ref={fieldRef} gap={6}>
      {!isLabelHidden && (
        <Row justify="space-between" gap={8} style={styles.labelRow}>
          <AppText variant="captionStrong" color="textMuted" style={styles.text}>
            {label}
          </AppText>
          {labelAccessory}
        </Row>
      )}
      <Row style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>{children}</Row>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Border and padding always add up to 2, so that focus does not move the content.
  box: {
    minHeight: 52,
    borderRadius: radius.control,
    borderWidth: 1,
    padding: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderWidth: 2, padding: 0, borderColor: colors.brandStroke },
  invalid: { borderWidth: 2, padding: 0, borderColor: colors.danger },
  labelRow: { flexWrap: 'wrap' },
  text: { flexShrink: 1 },
}));
