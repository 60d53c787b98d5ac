import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../features/members/memberSchema';
import { Avatar } from '../../shared/ui/Avatar';

type AvatarStackProps = { members: Member[]; availableWidth: number };

const AVATAR_SIZE = 22;
const AVATAR_GAP = 2;

/** Shows as many of `members` as fit. The control around it names them all. */
export const AvatarStack = ({ members, availableWidth }: AvatarStackProps): ReactElement | null => {
  const count = Math.floor(availableWidth / (AVATAR_SIZE + AVATAR_GAP));
  return count < 1 ? null : (
    <View style={styles.row}>
      {members.slice(0, count).map(({ id, name, colour }) => (
        <Avatar key={id} name={name} colour={colour} size={AVATAR_SIZE} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: AVATAR_GAP } });
