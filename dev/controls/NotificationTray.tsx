import type { ReactElement } from 'react';

import { i18n } from '../../src/features/localisation/i18n';
import { ControlGroup, type ControlsProps } from './ControlGroup';
import { formatPhoneTime } from './formatPhoneTime';

export const NotificationTray = ({ phone }: ControlsProps): ReactElement => {
  const requests = [...phone.notifier.displayed].reverse();
  return (
    <ControlGroup title="Notification tray">
      {requests.length === 0 && <p>Reminders appear here when they are due.</p>}
      {requests.map(({ localId, title, body, fireAt, actions }) => (
        <article key={localId} className="notification" aria-label={title}>
          <button className="content" onClick={() => phone.pressReminder(localId, 'open')}>
            <small>Kinday · {formatPhoneTime(phone, Date.parse(fireAt))}</small>
            <strong>{title}</strong>
            {body}
          </button>
          <button
            className="dismiss"
            aria-label="Dismiss"
            onClick={() => phone.notifier.dismiss(localId)}
          >
            ×
          </button>
          <div className="buttons">
            {actions.map(actionId => (
              <button key={actionId} onClick={() => phone.pressReminder(localId, actionId)}>
                {i18n.t(`notifications:actions.${actionId}`)}
              </button>
            ))}
          </div>
        </article>
      ))}
    </ControlGroup>
  );
};
