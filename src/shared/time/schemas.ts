import { z } from 'zod';

const DATE_SOURCE = `^(?=19|2)${z.regexes.date.source.slice(1, -1)}`;
const TIME_SOURCE = '(?:[01]\\d|2[0-3]):[0-5]\\d';

export const localDateSchema = z.string().regex(new RegExp(`${DATE_SOURCE}$`));
export const localTimeSchema = z.string().regex(new RegExp(`^${TIME_SOURCE}$`));
export const localDateTimeSchema = z.string().regex(new RegExp(`${DATE_SOURCE}T${TIME_SOURCE}$`));
export const instantSchema = z.iso.datetime();
export const weekdaySchema = z.literal([0, 1, 2, 3, 4, 5, 6]);
