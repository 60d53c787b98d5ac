/**
 * The only source of the current time and time zone. Hermes caches the local offset, so the local
 * getters of `Date` are stale after the phone changes zone.
 */
export type Clock = {
  getCurrentTimeMs(): number;
  /** Returns an IANA name, such as `America/New_York`. */
  getTimeZone(): string;
  /** Returns the offset east of UTC at `instantMs`: -300 for New York in winter. */
  getUtcOffsetMinutes(instantMs: number): number;
};
