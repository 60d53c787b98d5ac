import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZES } from '../theme/tokens';
import { getToneColour, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

type IconProps = { icon: LucideIcon; tone?: Tone | 'decorative'; size?: number };

/** Hidden from screen readers: the text or the control around it carries the meaning. */
export const Icon = ({
  icon: Glyph,
  tone = 'primary',
  size = SIZES.icon,
}: IconProps): ReactElement => {
  const theme = useTheme();
  const colour = tone === 'decorative' ? theme.colours.iconDecorative : getToneColour(theme, tone);
  return (
    <View aria-hidden>
      <Glyph color={colour} size={size} />
    </View>
  );
};
