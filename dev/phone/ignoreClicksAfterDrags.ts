const TAP_SLOP = 12;

/** A finger that has moved does not tap, but a mouse clicks at the end of any drag. */
export const ignoreClicksAfterDrags = (): void => {
  let origin = { x: 0, y: 0 };
  document.addEventListener('pointerdown', ({ x, y }) => (origin = { x, y }), true);
  document.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.hypot(event.x - origin.x, event.y - origin.y) > TAP_SLOP) {
        event.stopPropagation();
      }
    },
    true,
  );
};
