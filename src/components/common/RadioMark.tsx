import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** The indicator of a selectable card. The card itself carries role="radio". */
export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? 'brandStroke' : 'borderControl'}
    />
  );
}
