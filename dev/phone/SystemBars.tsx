import type { ReactElement } from 'react';

import { formatTime } from '../../src/shared/time/format';
import { getTimePart } from '../../src/shared/time/localDateTime';
import { usePolling } from '../usePolling';
import type { PreviewPhone } from './PreviewPhone';

const SIGNAL_BAR_HEIGHTS = [4, 6.5, 9, 11.5];

/** The status bar's content is a mask, which phone.css fills in black or white. */
export const SystemBars = ({ phone }: { phone: PreviewPhone }): ReactElement => {
  usePolling();
  const time = formatTime(getTimePart(phone.getLocalTime()), phone.settings.uses24HourClock);
  return (
    <>
      <svg className="system-bar status-bar" aria-hidden>
        <mask id="status-bar-mask" fill="white">
          <text x="34" y="30">
            {time.replace(/\s[ap]m$/, '')}
          </text>
          <svg x="100%" y="18" overflow="visible">
            {SIGNAL_BAR_HEIGHTS.map((height, index) => (
              <rect
                key={height}
                x={-100 + index * 4.7}
                y={12 - height}
                width="3"
                height={height}
                rx="1"
              />
            ))}
            <g fill="none" stroke="white" strokeLinecap="round">
              <path d="M-75 4.6a10 10 0 0 1 14 0M-72.2 7.6a6 6 0 0 1 8.4 0" strokeWidth="2" />
              <rect x="-52.5" y="0.5" width="23" height="11.5" rx="3.5" opacity="0.5" />
              <path d="M-27.5 5v2.5" strokeWidth="1.5" opacity="0.5" />
            </g>
            <circle cx="-68" cy="10.6" r="1.6" />
            <rect x="-50.5" y="2.5" width="19" height="7.5" rx="2" />
          </svg>
        </mask>
      </svg>
      <div className="system-bar home-bar" />
    </>
  );
};
