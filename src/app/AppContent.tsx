import type { ReactElement } from 'react';

import { selectReferencedMemberIds } from '../features/members/lostMembers';
import { selectStorageStatus } from '../features/persistence/storageStatusSlice';
import { useAppSelector } from '../features/store/hooks';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { LaunchScreen } from '../screens/recovery/LaunchScreen';
import { LostMembersScreen } from '../screens/recovery/LostMembersScreen';
import { StorageProblemScreen } from '../screens/recovery/StorageProblemScreen';
import { RootNavigator } from './RootNavigator';
import { useRefreshLifecycle } from './useRefreshLifecycle';

type AppContentProps = { onRouteChange: (routeName: string | undefined) => void };

/** Shows the navigator once the store has loaded and has a family, and otherwise what is missing. */
export const AppContent = ({ onRouteChange }: AppContentProps): ReactElement => {
  useRefreshLifecycle();
  const storageStatus = useAppSelector(selectStorageStatus);
  const hasMembers = useAppSelector(state => state.members.length > 0);
  const hasLostMembers = useAppSelector(
    state => state.members.length === 0 && selectReferencedMemberIds(state).length > 0,
  );

  if (storageStatus === 'loading') {
    return <LaunchScreen />;
  }
  if (storageStatus !== 'ready') {
    return <StorageProblemScreen />;
  }
  if (!hasMembers) {
    return hasLostMembers ? <LostMembersScreen /> : <OnboardingScreen />;
  }
  return <RootNavigator onRouteChange={onRouteChange} />;
};
