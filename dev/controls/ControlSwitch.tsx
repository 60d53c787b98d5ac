import type { ReactElement } from 'react';

type ControlSwitchProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export const ControlSwitch = ({ label, isOn, onChange }: ControlSwitchProps): ReactElement => (
  <label>
    {label}
    <input
      type="checkbox"
      role="switch"
      checked={isOn}
      onChange={({ target }) => onChange(target.checked)}
    />
  </label>
);
