import { z } from 'zod';

import { toInstant } from './instant';

const DATE_SOURCE = `^(?=19|2)${z.regexes.date.source.slice(1, -1)}`;
const TIME_SOURCE = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const INSTANT_PATTERN = /^\d{4}-.{14}\.\d{3}Z$/;

export const localDateSchema = z.string().regex(new RegExp(`${DATE_SOURCE}$`));
export const localTimeSchema = z.string().regex(new RegExp(`^${TIME_SOURCE}$`));
export const localDateTimeSchema = z.string().regex(new RegExp(`${DATE_SOURCE}T${TIME_SOURCE}$`));

/** Rewrites an offset or another precision as `toInstant` does, so that string order holds. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(text => (INSTANT_PATTERN.test(text) ? text : toInstant(Date.parse(text))))
  .regex(INSTANT_PATTERN);

export const weekdaySchema = z.literal([0, 1, 2, 3, 4, 5, 6]);
