import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

type SheetAction = {
  label: string;
  /** Runs after `onClose`. */
  onPress: () => void;
  icon?: LucideIcon;
  description?: string;
  isDestructive?: boolean;
};

type ActionSheetProps = Pick<
  SheetProps,
  'isOpen' | 'leading' | 'onClose' | 'subtitle' | 'title'
> & { actions: readonly SheetAction[] };

export const ActionSheet = ({ actions, ...sheetProps }: ActionSheetProps): ReactElement => (
  <Sheet {...sheetProps}>
    <View>
      {actions.map(({ onPress, isDestructive, ...row }) => (
        <Row
          key={row.label}
          {...row}
          tone={isDestructive ? 'danger' : undefined}
          trailing={null}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </View>
  </Sheet>
);
