import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getHue, HUE_FILLS, HUES } from '../theme/memberColours';
import { RADIUS, SIZES } from '../theme/tokens';
import { Field } from './Field';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

type ColourPickerProps = {
  label: string;
  /** One of `HUE_FILLS`. */
  value: string;
  onChange: (colour: string) => void;
};

const SWATCH_SIZE = 36;
/** Eight touch targets overflow a narrow screen, where the halves wrap into two even rows. */
const HUE_HALVES = [HUES.slice(0, HUES.length / 2), HUES.slice(HUES.length / 2)];

export const ColourPicker = ({ label, value, onChange }: ColourPickerProps): ReactElement => {
  const { t } = useTranslation();
  const selectedHue = getHue(value);
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {HUE_HALVES.map(hues => (
          <View key={hues[0]} style={styles.half}>
            {hues.map(hue => (
              <ScalePressable
                key={hue}
                role="radio"
                aria-label={t(`hues.${hue}`)}
                aria-checked={hue === selectedHue}
                onPress={() => onChange(HUE_FILLS[hue])}
                style={styles.target}
              >
                <View style={[styles.swatch, { backgroundColor: HUE_FILLS[hue] }]}>
                  {hue === selectedHue && <Icon icon={Check} tone="onFill" size={20} />}
                </View>
              </ScalePressable>
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexDirection: 'row', flexGrow: 1, justifyContent: 'space-around' },
  target: { padding: (SIZES.touchTarget - SWATCH_SIZE) / 2 },
  swatch: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: SWATCH_SIZE,
    justifyContent: 'center',
    width: SWATCH_SIZE,
  },
});
