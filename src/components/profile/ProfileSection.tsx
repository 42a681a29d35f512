import type { ReactElement, ReactNode } from 'react';

import { AppText, Column, ListCard } from '../common';

export function ProfileSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap={8}>
      <AppText role="heading" variant="label" color="textMuted">
        {title}
      </AppText>
      <ListCard>{children}</ListCard>
    </Column>
  );
}
