import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectActiveMember, selectMembers } from '../../features/members/memberSelectors';
import { canManageFamily } from '../../features/members/permissions';
import { discardDeferredActions } from '../../features/notifications/handleNotificationAction';
import {
  confirmDeferredActions,
  shouldParentStayActive,
} from '../../features/pins/confirmDeferredActions';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/Sheet';
import { Text } from '../../shared/ui/Text';
import { useMemberUnlock } from '../pins/useMemberUnlock';
import { DeferredActionRow } from './DeferredActionRow';
import { MemberRow } from './MemberRow';

/** Asks a parent to confirm the reminder actions that the active child was not allowed. */
export const ParentConfirmationPrompt = (): ReactElement => {
  const { t } = useTranslation('family');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const actions = useAppSelector(state => state.device.deferredActions);
  const members = useAppSelector(selectMembers);
  const activeMember = useAppSelector(selectActiveMember);
  const { unlockOverlay, unlockMember, isUnlocking } = useMemberUnlock(confirmDeferredActions);
  const isParentActive = canManageFamily(activeMember);
  const parents = members.filter(member =>
    isParentActive ? member.id === activeMember?.id : canManageFamily(member),
  );

  // A postponed prompt returns with a new action, another active member or a restart.
  const promptKey = JSON.stringify([activeMember?.id, actions]);
  const [postponedKey, setPostponedKey] = useState<string>();
  const postponePrompt = (): void => setPostponedKey(promptKey);

  return (
    <>
      <Sheet
        isOpen={actions.length > 0 && postponedKey !== promptKey && !isUnlocking}
        onClose={postponePrompt}
        title={t('deferred.title')}
        subtitle={t('deferred.subtitle')}
        footer={
          <>
            <Button variant="secondary" label={t('deferred.later')} onPress={postponePrompt} />
            {isParentActive && (
              <Button
                variant="danger"
                label={t('deferred.discard')}
                onPress={() => dispatch(discardDeferredActions())}
              />
            )}
          </>
        }
      >
        <View style={styles.actions}>
          {actions.map(action => (
            <DeferredActionRow key={action.refId} action={action} />
          ))}
        </View>
        <View>
          {parents.map(parent => (
            <MemberRow
              key={parent.id}
              member={parent}
              label={t('deferred.confirmAs', { name: parent.name })}
              onPress={() => unlockMember(parent)}
            />
          ))}
        </View>
        {!isParentActive && (
          <Text variant="secondary" tone="secondary">
            {shouldParentStayActive(actions)
              ? t('deferred.staysWithParent')
              : t('deferred.returnsToChild', { name: activeMember?.name })}
          </Text>
        )}
      </Sheet>
      {unlockOverlay}
    </>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  actions: {
    backgroundColor: colours.background,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.md,
  },
}));
