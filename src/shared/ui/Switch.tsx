import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '../theme/tokens';
import { ScalePressable } from './ScalePressable';
import { SwitchTrack } from './SwitchTrack';

export type SwitchProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  testID?: string;
  /** Replaces the bare track as the pressable area. */
  children?: ReactNode;
};

export const Switch = ({
  label,
  isOn,
  onChange,
  children,
  ...pressableProps
}: SwitchProps): ReactElement => (
  <ScalePressable
    role="switch"
    aria-label={label}
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    style={styles.target}
    {...pressableProps}
  >
    {children ?? <SwitchTrack isOn={isOn} />}
  </ScalePressable>
);

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: SIZES.touchTarget },
});
