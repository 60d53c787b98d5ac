import type { ReactElement } from 'react';

import { selectHasLostMembers } from '../features/members/lostMembers';
import { selectStorageStatus } from '../features/persistence/storageStatusSlice';
import { useAppSelector } from '../features/store/hooks';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { LaunchScreen } from '../screens/recovery/LaunchScreen';
import { LostMembersScreen } from '../screens/recovery/LostMembersScreen';
import { StorageProblemScreen } from '../screens/recovery/StorageProblemScreen';
import { ParentConfirmationPrompt } from '../widgets/members/ParentConfirmationPrompt';
import { PinOfferPrompt } from '../widgets/members/PinOfferPrompt';
import { RecoveryNotice } from '../widgets/recovery/RecoveryNotice';
import { PermissionPrompt } from '../widgets/reminders/PermissionPrompt';
import { RootNavigator } from './RootNavigator';
import { useRefreshLifecycle } from './useRefreshLifecycle';
import { useTemporaryFileCleanup } from './useTemporaryFileCleanup';

type AppContentProps = { onRouteChange: (routeName: string | undefined) => void };

/** Shows the navigator once the store has loaded and has a family, and otherwise what is missing. */
export const AppContent = ({ onRouteChange }: AppContentProps): ReactElement => {
  useRefreshLifecycle();
  useTemporaryFileCleanup();
  const storageStatus = useAppSelector(selectStorageStatus);
  const hasMembers = useAppSelector(state => state.members.length > 0);
  const hasLostMembers = useAppSelector(selectHasLostMembers);

  if (storageStatus === 'loading') {
    return <LaunchScreen />;
  }
  if (storageStatus !== 'ready') {
    return <StorageProblemScreen />;
  }
  if (hasLostMembers) {
    return <LostMembersScreen />;
  }
  return (
    <>
      {hasMembers ? <RootNavigator onRouteChange={onRouteChange} /> : <OnboardingScreen />}
      <ParentConfirmationPrompt />
      <PinOfferPrompt />
      <PermissionPrompt />
      <RecoveryNotice />
    </>
  );
};
