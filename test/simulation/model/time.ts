/*
 * The model counts in whole minutes since 1970. An instant counts them in UTC, a wall time counts
 * them on the phone's clock face, and a day is a wall time divided by `DAY`.
 */

export const HOUR = 60;
export const DAY = 24 * HOUR;
export const MS_PER_MINUTE = 60_000;

const OFFSET_STEP = 30;

export const getDay = (wallTime: number) => Math.floor(wallTime / DAY);

/** 0 is Sunday. 1 January 1970 was a Thursday. */
export const getWeekday = (day: number) => (day + 4) % 7;

export const parseMinutes = (isoText: string) => Date.parse(isoText) / MS_PER_MINUTE;

export const formatDateTime = (minutes: number) =>
  new Date(minutes * MS_PER_MINUTE).toISOString().slice(0, 16);

export const formatDate = (day: number) => formatDateTime(day * DAY).slice(0, 10);

export const formatTime = (minuteOfDay: number) => formatDateTime(minuteOfDay).slice(11);

export class TimeZone {
  name: string;
  private formatter: Intl.DateTimeFormat;
  private offsetsByStep = new Map<number, number>();

  constructor(name: string) {
    this.name = name;
    // Swedish is the locale that writes `YYYY-MM-DD HH:mm`.
    const options = { timeZone: name, dateStyle: 'short', timeStyle: 'short' } as const;
    this.formatter = new Intl.DateTimeFormat('sv-SE', options);
  }

  toWallTime(instant: number) {
    return instant + this.getOffset(instant);
  }

  /** A skipped wall time moves forward, and a repeated one is the first of the two. */
  toInstant(wallTime: number) {
    const candidates = [-DAY, DAY].map(shift => wallTime - this.getOffset(wallTime + shift));
    return candidates.find(instant => this.toWallTime(instant) === wallTime) ?? candidates[0];
  }

  private getOffset(instant: number) {
    const step = instant - (instant % OFFSET_STEP);
    let offset = this.offsetsByStep.get(step);
    if (offset === undefined) {
      offset = parseMinutes(`${this.formatter.format(step * MS_PER_MINUTE)}Z`) - step;
      this.offsetsByStep.set(step, offset);
    }
    return offset;
  }
}

export const TIME_ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
].map(name => new TimeZone(name));

export class ModelClock {
  instant: number;
  zone: TimeZone;

  constructor(instant: number, zone: TimeZone) {
    this.instant = instant;
    this.zone = zone;
  }

  get wallTime() {
    return this.zone.toWallTime(this.instant);
  }

  get today() {
    return getDay(this.wallTime);
  }
}
