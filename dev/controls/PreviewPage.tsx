import { type ReactElement, useRef } from 'react';

import { usePolling } from '../usePolling';
import { ClockControls } from './ClockControls';
import { DataControls } from './DataControls';
import { DisplayControls } from './DisplayControls';
import { FailureControls } from './FailureControls';
import { NotificationTray } from './NotificationTray';
import { UpcomingReminders } from './UpcomingReminders';

/** The screen, the bezel and the margin around them. */
const PHONE_HEIGHT = 844 + 2 * 10 + 2 * 16;

export const PreviewPage = ({ frameUrl }: { frameUrl: string }): ReactElement => {
  const rerender = usePolling();
  const frame = useRef<HTMLIFrameElement>(null);
  const phone = frame.current?.contentWindow?.phone;
  const scale = Math.min(1, window.innerHeight / PHONE_HEIGHT);

  return (
    <main className="preview" onChange={rerender} onClick={rerender}>
      <div className="panel settings-panel">
        <header>
          <h1>Kinday</h1>
          <p>The real app on a simulated phone. Everything stays in this browser.</p>
        </header>
        {phone && (
          <>
            <DataControls phone={phone} />
            <DisplayControls phone={phone} />
            <FailureControls phone={phone} />
          </>
        )}
      </div>
      <div className="device" style={{ '--scale': scale } as object}>
        <iframe ref={frame} title="Phone screen" src={frameUrl} />
      </div>
      <div className="panel reminders-panel">
        {phone && (
          <>
            <ClockControls phone={phone} />
            <NotificationTray phone={phone} />
            <UpcomingReminders phone={phone} />
          </>
        )}
      </div>
    </main>
  );
};
