import type { ReactElement } from 'react';

import { ControlGroup, type ControlsProps } from './ControlGroup';
import { formatPhoneTime } from './formatPhoneTime';

const MINUTE_COUNTS_BY_LABEL = { '+10 min': 10, '+1 hour': 60, '+1 day': 1440, '+1 week': 10_080 };

const TIME_ZONES = [
  'Pacific/Honolulu',
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Asia/Tokyo',
  'Australia/Sydney',
  'Pacific/Auckland',
];

export const ClockControls = ({ phone }: ControlsProps): ReactElement => {
  const { timeZone } = phone.clock;
  const browserTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return (
    <ControlGroup title="Clock">
      <time>{formatPhoneTime(phone)}</time>
      <div className="buttons">
        {Object.entries(MINUTE_COUNTS_BY_LABEL).map(([label, minuteCount]) => (
          <button key={label} onClick={() => phone.advanceMinutes(minuteCount)}>
            {label}
          </button>
        ))}
      </div>
      <button
        className="primary"
        disabled={phone.notifier.pending.length === 0}
        onClick={() => phone.advanceToNextReminder()}
      >
        Advance to the next reminder
      </button>
      <label>
        Time zone
        <select value={timeZone} onChange={({ target }) => phone.setTimeZone(target.value)}>
          {[...new Set([browserTimeZone, ...TIME_ZONES, timeZone])].map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </ControlGroup>
  );
};
