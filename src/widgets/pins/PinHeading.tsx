import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../shared/theme/tokens';
import { Avatar, type AvatarProps } from '../../shared/ui/Avatar';
import { IconTile } from '../../shared/ui/IconTile';
import { Text } from '../../shared/ui/Text';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { useIsShortWindow } from '../../shared/ui/useIsShortWindow';

type PinHeadingProps = {
  picture: { icon: LucideIcon } | { member: Omit<AvatarProps, 'size'> };
  title: string;
  message: string;
  /** Centred together with the heading. */
  children: ReactNode;
};

/** Keeps the digit pad on the screen at the largest text size. */
const MAX_TITLE_FONT_SCALE = 1.3;

/** Fills the space above the digit pad or the buttons of a step. */
export const PinHeading = ({
  picture,
  title,
  message,
  children,
}: PinHeadingProps): ReactElement => {
  const isShortWindow = useIsShortWindow();
  const size = isShortWindow ? 48 : 72;
  useAnnouncement(title);

  return (
    <View style={[styles.container, isShortWindow && styles.compact]}>
      <View style={styles.heading}>
        {'icon' in picture ? (
          <IconTile icon={picture.icon} hue="indigo" size={size} />
        ) : (
          <Avatar name={picture.member.name} colour={picture.member.colour} size={size} />
        )}
        <Text
          variant="title"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          isCentred
          isHeader
          style={!isShortWindow && styles.title}
        >
          {title}
        </Text>
        <Text tone="secondary" isCentred>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.xl, justifyContent: 'center' },
  compact: { gap: SPACING.md },
  heading: { alignItems: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.md },
});
