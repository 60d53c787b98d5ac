import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';

import { selectCanManageFamily } from '../features/members/memberSelectors';
import type { RootStackParamList } from '../features/navigation/routes';
import { useAppSelector } from '../features/store/hooks';
import { EventDetailScreen } from '../screens/calendar/EventDetailScreen';
import { EventEditorScreen } from '../screens/calendar/EventEditorScreen';
import { MemberEditorScreen } from '../screens/family/MemberEditorScreen';
import { MemberProfileScreen } from '../screens/family/MemberProfileScreen';
import { ReportScreen } from '../screens/family/ReportScreen';
import { MedicineDetailScreen } from '../screens/medicines/MedicineDetailScreen';
import { MedicineEditorScreen } from '../screens/medicines/MedicineEditorScreen';
import { useTheme } from '../shared/theme/useTheme';
import { TabNavigator } from './TabNavigator';
import { useOpenDestination } from './useOpenDestination';

type RootNavigatorProps = { onRouteChange: (routeName: string | undefined) => void };

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The navigator paints this background between screens during a transition. */
const useNavigationTheme = (): Theme => {
  const { scheme, colours } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colours.background },
    }),
    [scheme, colours],
  );
};

export const RootNavigator = ({ onRouteChange }: RootNavigatorProps): ReactElement => {
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const canManageFamily = useAppSelector(selectCanManageFamily);
  const [isReady, setIsReady] = useState(false);
  useOpenDestination(navigation, isReady);

  const reportRoute = (): void => onRouteChange(navigation.getCurrentRoute()?.name);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      onReady={() => {
        setIsReady(true);
        reportRoute();
      }}
      onStateChange={reportRoute}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen name="MedicineDetail" component={MedicineDetailScreen} />
        <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
        {/* The navigator closes these screens as soon as a child becomes active. */}
        {canManageFamily && (
          <>
            <Stack.Screen name="EventEditor" component={EventEditorScreen} />
            <Stack.Screen name="MedicineEditor" component={MedicineEditorScreen} />
            <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
