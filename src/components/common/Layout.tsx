import type { ReactElement, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface LayoutProps extends ViewProps {
  ref?: Ref<View>;
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...viewProps }: LayoutProps): ReactElement {
  return <View {...viewProps} style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} />;
}

export function Row({ align = 'center', style, ...layoutProps }: LayoutProps): ReactElement {
  return <Column {...layoutProps} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
