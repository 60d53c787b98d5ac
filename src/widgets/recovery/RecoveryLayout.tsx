import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../shared/theme/tokens';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { ScreenBody } from '../../shared/ui/ScreenBody';

type RecoveryLayoutProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The actions, at the bottom of the screen. */
  children?: ReactNode;
};

/** A whole screen that explains why the app cannot open as usual. */
export const RecoveryLayout = ({
  icon,
  title,
  message,
  children,
}: RecoveryLayoutProps): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenBody style={{ marginTop: insets.top }}>
        <EmptyState icons={[CalendarDays, icon, Pill]} title={title} message={message} />
        <View style={styles.actions}>{children}</View>
      </ScreenBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
