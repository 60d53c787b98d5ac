import { type KeyboardEvent, type PointerEvent, type ReactElement, useRef, useState } from 'react';

import type { LocalDateTime } from '../../src/shared/time/localDateTime';
import type { WheelColumn } from './wheelColumns';

type WheelProps = {
  column: WheelColumn;
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
};

const ROW_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
const ROW_HEIGHT = 34;
const ROW_ANGLE_DEGREES = 20;
const WHEEL_RADIUS = 98;
const CLICK_TOLERANCE = 4;
const ROW_COUNTS_BY_KEY: Record<string, number> = {
  ArrowUp: 1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
};

const getRowStyle = (offset: number) => {
  const angle = (offset * ROW_ANGLE_DEGREES * Math.PI) / 180;
  const scale = Math.max(0, Math.cos(angle));
  return { transform: `translateY(${Math.sin(angle) * WHEEL_RADIUS}px) scaleY(${scale})` };
};

/** One wheel, which responds to dragging, clicking a row, scrolling and the arrow keys. */
export const Wheel = ({ column, value, onChange }: WheelProps): ReactElement => {
  const drag = useRef<{ startY: number; startValue: LocalDateTime } | null>(null);
  const scrollDistance = useRef(0);
  const [rowFraction, setRowFraction] = useState(0);

  const moveRows = (rowCount: number, startValue = value) =>
    onChange(column.moveValue(startValue, rowCount) ?? value);

  const handlePointerMove = ({ clientY }: PointerEvent) => {
    if (drag.current) {
      const rowCount = (drag.current.startY - clientY) / ROW_HEIGHT;
      moveRows(Math.round(rowCount), drag.current.startValue);
      setRowFraction(rowCount - Math.round(rowCount));
    }
  };

  const handlePointerUp = ({ clientY, currentTarget }: PointerEvent) => {
    if (drag.current && Math.abs(drag.current.startY - clientY) < CLICK_TOLERANCE) {
      const { top, height } = currentTarget.getBoundingClientRect();
      moveRows(Math.round((clientY - top - height / 2) / ROW_HEIGHT));
    }
  };

  const handleKeyDown = (event: KeyboardEvent) => {
    const rowCount = ROW_COUNTS_BY_KEY[event.key];
    if (rowCount) {
      event.preventDefault();
      moveRows(rowCount);
    }
  };

  return (
    <div
      className="wheel"
      style={{ width: column.width }}
      role="spinbutton"
      tabIndex={0}
      aria-label={column.name}
      aria-valuetext={column.formatValue(value)}
      onKeyDown={handleKeyDown}
      onPointerDown={({ clientY, currentTarget, pointerId }) => {
        currentTarget.setPointerCapture(pointerId);
        drag.current = { startY: clientY, startValue: value };
      }}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onLostPointerCapture={() => {
        drag.current = null;
        setRowFraction(0);
      }}
      onWheel={({ deltaY }) => {
        scrollDistance.current += deltaY;
        if (Math.abs(scrollDistance.current) >= ROW_HEIGHT) {
          moveRows(Math.sign(scrollDistance.current));
          scrollDistance.current = 0;
        }
      }}
    >
      {ROW_OFFSETS.map(offset => {
        const rowValue = column.moveValue(value, offset);
        return (
          <span
            key={offset}
            aria-hidden
            className={offset === 0 ? 'wheel-row selected' : 'wheel-row'}
            data-text={rowValue && column.formatValue(rowValue)}
            style={getRowStyle(offset - rowFraction)}
          />
        );
      })}
    </div>
  );
};
