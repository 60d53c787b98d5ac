import type { ReactElement } from 'react';

import { LARGE_FONT_SCALE, type PhoneSettings } from '../phone/phoneSetup';
import { ControlGroup, type ControlsProps } from './ControlGroup';
import { ControlSwitch } from './ControlSwitch';

export const DisplayControls = ({ phone }: ControlsProps): ReactElement => {
  const { style } = document.documentElement;
  const isSystemDark = window.matchMedia('(prefers-color-scheme: dark)').matches;
  const restartWith = (settings: Partial<PhoneSettings>) => {
    phone.updateSettings(settings);
    phone.restartApp();
  };

  return (
    <ControlGroup title="Display">
      <ControlSwitch
        label="Dark mode"
        isOn={style.colorScheme ? style.colorScheme === 'dark' : isSystemDark}
        // A frame takes its preferred colour scheme from the page that embeds it.
        onChange={isOn => style.setProperty('color-scheme', isOn ? 'dark' : 'light')}
      />
      <ControlSwitch
        label="Large text (200%)"
        isOn={phone.settings.fontScale === LARGE_FONT_SCALE}
        onChange={isOn => restartWith({ fontScale: isOn ? LARGE_FONT_SCALE : 1 })}
      />
      <ControlSwitch
        label="24-hour time"
        isOn={phone.settings.uses24HourClock}
        onChange={uses24HourClock => restartWith({ uses24HourClock })}
      />
    </ControlGroup>
  );
};
