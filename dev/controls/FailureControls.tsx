import type { ReactElement } from 'react';

import { COLLECTION_NAMES } from '../../src/features/persistence/collections';
import { getDoseMonthKey, INDEX_KEY } from '../../src/features/persistence/storageFormat';
import { getMonth } from '../../src/shared/time/localDate';
import { ControlGroup, type ControlsProps } from './ControlGroup';
import { ControlSwitch } from './ControlSwitch';

export const FailureControls = ({ phone }: ControlsProps): ReactElement => {
  const { status } = phone.notifier;
  const keys = [...COLLECTION_NAMES, getDoseMonthKey(getMonth(phone.getLocalTime())), INDEX_KEY];
  const corruptAndRestart = async (key: string) => {
    await phone.corruptStorage(key);
    await phone.restartApp();
  };

  return (
    <>
      <ControlGroup title="Permissions">
        <ControlSwitch
          label="Deny notifications"
          isOn={status.permission === 'denied'}
          onChange={isOn => phone.updateReminderStatus({ permission: isOn ? 'denied' : 'granted' })}
        />
        <ControlSwitch
          label="Block a channel"
          isOn={status.hasBlockedChannel}
          onChange={hasBlockedChannel => phone.updateReminderStatus({ hasBlockedChannel })}
        />
        <ControlSwitch
          label="Deny exact alarms"
          isOn={status.isExactAlarmDenied}
          onChange={isExactAlarmDenied => phone.updateReminderStatus({ isExactAlarmDenied })}
        />
        <ControlSwitch
          label="Restrict battery use"
          isOn={status.isBatteryRestricted}
          onChange={isBatteryRestricted => phone.updateReminderStatus({ isBatteryRestricted })}
        />
        {phone.notifier.openedSettingsPages.length > 0 && (
          <p>Kinday opened the phone’s settings. These switches stand in for them.</p>
        )}
      </ControlGroup>
      <ControlGroup title="Storage">
        <ControlSwitch
          label="Fail writes"
          isOn={phone.settings.shouldRejectWrites}
          onChange={shouldRejectWrites => phone.updateSettings({ shouldRejectWrites })}
        />
        <ControlSwitch
          label="Fail reads"
          isOn={phone.settings.shouldRejectReads}
          onChange={shouldRejectReads => phone.updateSettings({ shouldRejectReads })}
        />
        <div className="buttons">
          <select
            aria-label="Corrupt a collection"
            value=""
            onChange={({ target }) => corruptAndRestart(target.value)}
          >
            <option value="" disabled>
              Corrupt…
            </option>
            {keys.map(key => (
              <option key={key}>{key}</option>
            ))}
          </select>
          <button onClick={() => phone.restartApp()}>Restart the app</button>
        </div>
      </ControlGroup>
    </>
  );
};
