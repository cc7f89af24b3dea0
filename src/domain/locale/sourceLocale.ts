import { createLocale } from './Locale';
import { resolveRegionFormat } from './RegionFormat';

/** Canadian English, for text that developers read, such as `Error.message`. */
export const sourceLocale = createLocale(
  'en',
  resolveRegionFormat({
    languageTags: [],
    country: '',
    decimalSeparator: '.',
    groupingSeparator: ',',
    uses24HourClock: true,
  }),
);
