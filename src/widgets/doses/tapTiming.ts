/** An answered dose keeps its position and height for this long, while it shows its check. */
export const ANSWER_FEEDBACK_MS = 1000;

/** A button that has just appeared under the finger ignores presses for this long. */
export const DOUBLE_TAP_MS = 400;
