import type { ReactElement, ReactNode } from 'react';

import { Wordmark } from './Wordmark';

export function TopBar({ children }: { children?: ReactNode }): ReactElement {
  return (
    <header className="top-bar">
      <Wordmark />
      {children}
    </header>
  );
}
