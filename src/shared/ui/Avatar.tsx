import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getHue, HUE_FILLS } from '../theme/memberColours';
import { RADIUS } from '../theme/tokens';
import { getInitial } from './getInitial';
import { Text } from './Text';

export type AvatarProps = {
  name: string;
  /** The member's stored colour. */
  colour: string;
  size?: number;
};

const INITIAL_TO_SIZE_RATIO = 0.42;
const MIN_FONT_SIZE = 11;

/** Hidden from screen readers: the text or the control around it names the member. */
export const Avatar = ({ name, colour, size = 40 }: AvatarProps): ReactElement => {
  const backgroundColor = HUE_FILLS[getHue(colour)];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * INITIAL_TO_SIZE_RATIO));
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor, height: size, width: size }]}>
      <Text
        allowFontScaling={false}
        variant="subheading"
        tone="onFill"
        style={{ fontSize, lineHeight: size }}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: RADIUS.pill, justifyContent: 'center' },
});
