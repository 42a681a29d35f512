import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A ListRow that ends in the platform's switch. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.borderControl, true: colors.brandStroke }}
          ios_backgroundColor={colors.borderControl}
          thumbColor={colors.bibPaper}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
