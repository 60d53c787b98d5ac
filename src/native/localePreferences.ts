import { getCountry, uses24HourClock } from 'react-native-localize';

import type { LocalePreferences } from '../shared/services/Services';
import { MONDAY, type Weekday } from '../shared/time/localDate';

/** The regions whose week does not start on Monday, from Unicode CLDR 48. Hermes has no week data. */
const WEEK_STARTS: { weekday: Weekday; regions: string }[] = [
  {
    weekday: 0,
    regions:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
      'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  },
  { weekday: 5, regions: 'MV' },
  { weekday: 6, regions: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY' },
];

const getWeekStart = (): Weekday => {
  const region = getCountry();
  return WEEK_STARTS.find(({ regions }) => regions.split(' ').includes(region))?.weekday ?? MONDAY;
};

export const localePreferences: LocalePreferences = { getWeekStart, uses24HourClock };
