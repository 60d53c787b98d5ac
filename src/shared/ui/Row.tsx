import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { RowContent, type RowContentProps } from './RowContent';
import { ScalePressable } from './ScalePressable';

type RowProps = RowContentProps & {
  /** Makes the row a button. Its `trailing` node then defaults to a chevron and holds no control. */
  onPress?: () => void;
  error?: string;
  'aria-label'?: string;
};

export const Row = ({
  onPress,
  error,
  'aria-label': ariaLabel,
  ...content
}: RowProps): ReactElement => (
  <View>
    {onPress ? (
      <ScalePressable
        aria-label={ariaLabel ?? joinLabels(content.label, content.value, content.description)}
        onPress={() => onPress()}
      >
        <RowContent
          trailing={<Icon icon={ChevronRight} tone="decorative" size={20} />}
          {...content}
        />
      </ScalePressable>
    ) : (
      <RowContent {...content} />
    )}
    {Boolean(error) && (
      <View style={styles.error}>
        <FieldError message={error} />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.md },
});
