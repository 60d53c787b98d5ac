import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getHue } from '../theme/memberColours';
import { RADIUS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { toggleItem } from './toggleItem';
import { useIsLargeText } from './useIsLargeText';

type AvatarPickerProps = {
  label: string;
  people: readonly { id: string; name: string; colour: string }[];
  selectedIds: readonly string[];
  /** Receives exactly one id unless `isMultiple` is set. */
  onChange: (selectedIds: string[]) => void;
  isMultiple?: boolean;
};

const AVATAR_SIZE = 40;

export const AvatarPicker = ({
  label,
  people,
  selectedIds,
  onChange,
  isMultiple = false,
}: AvatarPickerProps): ReactElement => {
  const { colours, hues } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {people.map(({ id, name, colour }) => {
        const isSelected = selectedIds.includes(id);
        const { fill, text } = hues[getHue(colour)];
        return (
          <ScalePressable
            key={id}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(isMultiple ? toggleItem(selectedIds, id) : [id])}
            style={[styles.option, isLargeText && styles.wideOption]}
          >
            <View style={[styles.ring, { borderColor: isSelected ? text : colours.surface }]}>
              {isSelected ? (
                <View style={[styles.check, { backgroundColor: fill }]}>
                  <Icon icon={Check} tone="onFill" size={20} />
                </View>
              ) : (
                <Avatar name={name} colour={colour} size={AVATAR_SIZE} />
              )}
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              tone={isSelected ? 'primary' : 'secondary'}
              numberOfLines={2}
              isCentred
            >
              {name}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  option: { alignItems: 'center', gap: 2, paddingHorizontal: 2, width: '25%' },
  wideOption: { width: '50%' },
  ring: { borderRadius: RADIUS.pill, borderWidth: 2, padding: 2 },
  check: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: AVATAR_SIZE,
    justifyContent: 'center',
    width: AVATAR_SIZE,
  },
});
