import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLiveRegion } from '../../hooks/useAnnouncement';
import { getErrorText } from '../../i18n/errorText';
import { radius, type Tone, toneTokens, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface InlineNoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Actions, shown under the text. */
  children?: ReactNode;
}

export function InlineNotice({ tone, icon, title, message, children }: InlineNoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneTokens[tone];
  return (
    <Column gap={12} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row gap={12} role="alert" aria-live="polite" accessible>
        <Icon name={icon} size={22} color={foreground} />
        <Column flex={1}>
          <AppText variant="bodyStrong" color={tone === 'neutral' ? 'textPrimary' : foreground}>
            {title}
          </AppText>
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Explains a failed action. It renders nothing while `error` is null, so pass a mutation's error as it is. */
export function ErrorNotice({ title, error }: { title: string; error: unknown }): ReactElement | null {
  const message = error ? getErrorText(error) : null;
  useLiveRegion(message && `${title}. ${message}`);
  return message ? <InlineNotice tone="danger" icon="alert-circle" title={title} message={message} /> : null;
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 12, paddingHorizontal: 16, borderRadius: radius.control },
});
