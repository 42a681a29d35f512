import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import axios from 'axios';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Card, Column } from '../../src/components/common';
import { createThemedStyles, radius } from '../../src/theme';
import { DEV_API_URL } from '../apiUrl';
import { PanelSection } from './PanelSection';

const POLL_INTERVAL_MS = 1000;
const MAX_LISTED_COUNT = 3;
const CODE_PATTERN = /\b\d{6}\b/;

interface MailMessage {
  recipient: string;
  subject: string;
  body: string;
}

/** Polls the mail that the dev server would have sent, newest first. */
function useDevMail(): UseQueryResult<MailMessage[]> {
  return useQuery({
    queryKey: ['devMail'],
    queryFn: async () => (await axios.get<MailMessage[]>(`${DEV_API_URL}/dev/mail`)).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Shows the code of the newest message that arrived after mounting. It never takes a touch from the app. */
export function NewMailToast(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { data: messages, isFetchedAfterMount } = useDevMail();
  const [initialCount, setInitialCount] = useState<number | null>(null);
  if (initialCount === null && messages && isFetchedAfterMount) setInitialCount(messages.length);

  const message = messages?.[0];
  if (!message || initialCount === null || messages.length === initialCount) return null;
  return (
    <Column align="center" style={[styles.toast, { marginTop: insets.top + 4 }]}>
      <AppText variant="footnote" color="textMuted" numberOfLines={1}>
        Dev mail to {message.recipient}
      </AppText>
      <AppText variant="heading">{CODE_PATTERN.exec(message.subject)?.[0] ?? message.subject}</AppText>
    </Column>
  );
}

export function MailList(): ReactElement {
  const { data: messages = [], isError } = useDevMail();
  return (
    <PanelSection title="Dev mail">
      {messages.slice(0, MAX_LISTED_COUNT).map(({ recipient, subject, body }, index) => (
        <Card key={messages.length - index}>
          <AppText variant="footnote" color="textMuted">
            To {recipient}
          </AppText>
          <AppText variant="bodyStrong">{subject}</AppText>
          <AppText selectable variant="caption">
            {body.trim()}
          </AppText>
        </Card>
      ))}
      {messages.length === 0 ? (
        <AppText variant="caption">{isError ? `No dev server answers at ${DEV_API_URL}.` : 'No mail yet.'}</AppText>
      ) : null}
    </PanelSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'center',
    maxWidth: '68%',
    paddingVertical: 4,
    paddingHorizontal: 16,
    borderRadius: radius.control,
    backgroundColor: colors.borderSubtle,
    pointerEvents: 'none',
  },
}));
