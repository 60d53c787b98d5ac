import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../features/members/memberSchema';
import { SPACING } from '../../shared/theme/tokens';
import { Avatar } from '../../shared/ui/Avatar';
import { Badge } from '../../shared/ui/Badge';
import { Text } from '../../shared/ui/Text';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { useMemberSummary } from './useMemberSummary';

type ProfileHeadingProps = { member: Member };

/** Both limits keep a long name from breaking in the middle of a word. */
const MAX_TITLE_LENGTH = 24;
const MAX_NAME_FONT_SCALE = 1.3;

export const ProfileHeading = ({ member }: ProfileHeadingProps): ReactElement => {
  const { description, doseBadge } = useMemberSummary(member);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.heading}>
      {!isLargeText && <Avatar name={member.name} colour={member.colour} size={72} />}
      <View style={styles.texts}>
        <Text
          variant={member.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          isHeader
        >
          {member.name}
        </Text>
        <View style={styles.details}>
          <Text tone="secondary">{description}</Text>
          {doseBadge && <Badge {...doseBadge} />}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  texts: { flex: 1, gap: 2 },
  details: { alignItems: 'center', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
