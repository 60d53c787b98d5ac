import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeHue } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

type IconTileProps = { icon: LucideIcon; hue: ThemeHue; size?: number };

const RADIUS_TO_SIZE_RATIO = 0.34;

export const IconTile = ({ icon, hue, size = 44 }: IconTileProps): ReactElement => {
  const { hues } = useTheme();
  return (
    <View style={[styles.tile, { height: size, width: size }]}>
      <Gradient
        colours={hues[hue].tileGradient}
        direction="ascending"
        borderRadius={size * RADIUS_TO_SIZE_RATIO}
      />
      <Icon icon={icon} tone={hue} size={size / 2} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
