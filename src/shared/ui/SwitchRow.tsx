import type { ReactElement } from 'react';

import { joinLabels } from './joinLabels';
import { RowContent, type RowContentProps } from './RowContent';
import { Switch, type SwitchProps } from './Switch';
import { SwitchTrack } from './SwitchTrack';

type SwitchRowProps = Omit<RowContentProps, 'trailing'> & Omit<SwitchProps, 'children'>;

/** A row that toggles wherever it is pressed. */
export const SwitchRow = ({
  isOn,
  onChange,
  isDisabled,
  testID,
  ...content
}: SwitchRowProps): ReactElement => (
  <Switch
    label={joinLabels(content.label, content.value, content.description)}
    isOn={isOn}
    onChange={onChange}
    isDisabled={isDisabled}
    testID={testID}
  >
    <RowContent {...content} trailing={<SwitchTrack isOn={isOn} />} />
  </Switch>
);
