import type { ReactElement } from 'react';

import { joinLabels } from './joinLabels';
import { RowContent, type RowContentProps } from './RowContent';
import { ScalePressable } from './ScalePressable';
import { SwitchTrack } from './SwitchTrack';

type SwitchRowProps = Omit<RowContentProps, 'trailing'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A row that toggles wherever it is pressed. */
export const SwitchRow = ({ isOn, onChange, ...content }: SwitchRowProps): ReactElement => (
  <ScalePressable
    role="switch"
    aria-label={joinLabels(content.label, content.value, content.description)}
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
  >
    <RowContent {...content} trailing={<SwitchTrack isOn={isOn} />} />
  </ScalePressable>
);
