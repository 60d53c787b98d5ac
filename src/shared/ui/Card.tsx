import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { Divider } from './Divider';

export type CardProps = {
  children: ReactNode;
  /** `padded` spaces its children. `rows` suits rows, and `divided` draws lines between them. */
  variant?: 'padded' | 'rows' | 'divided';
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

const insertDividers = (children: ReactNode): ReactNode =>
  Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));

export const Card = ({ children, variant = 'padded', style, testID }: CardProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.card, variant === 'padded' && styles.padded, style]} testID={testID}>
      {variant === 'divided' ? insertDividers(children) : children}
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  card: {
    backgroundColor: colours.surface,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  padded: { gap: SPACING.md, paddingVertical: SPACING.lg },
}));
