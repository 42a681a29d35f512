import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radius, space } from '../../theme';

/** A raised surface with padding. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

/** A raised surface without padding, with a separator between its children. */
export function ListCard({ children, style, ...viewProps }: ViewProps): ReactElement {
  return (
    <Card {...viewProps} style={[useStyles().list, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: space.cardPadding,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  list: { padding: 0 },
  separator: { height: 1, backgroundColor: colors.borderSubtle },
}));
