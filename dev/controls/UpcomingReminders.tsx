import type { ReactElement } from 'react';

import { ControlGroup, type ControlsProps } from './ControlGroup';
import { formatPhoneTime } from './formatPhoneTime';

export const UpcomingReminders = ({ phone }: ControlsProps): ReactElement => {
  const { pending } = phone.notifier;
  return (
    <ControlGroup title="Upcoming reminders">
      <p>{pending.length} scheduled</p>
      {pending.length > 0 && (
        <ol tabIndex={0}>
          {pending.map(({ localId, title, body, fireAt }) => (
            <li key={localId}>
              <small>{formatPhoneTime(phone, Date.parse(fireAt))}</small>
              <strong>{title}</strong>
              <small>{body}</small>
            </li>
          ))}
        </ol>
      )}
    </ControlGroup>
  );
};
