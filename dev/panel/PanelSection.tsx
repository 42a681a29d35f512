import type { ReactElement, ReactNode } from 'react';

import { AppText, Column } from '../../src/components/common';

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap={6}>
      <AppText variant="label" color="textMuted">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
