import { testLocale } from '../../../../test/standIns/testLocale';

export const inchLocale = { ...testLocale, lengthUnit: 'inches' };
export const millimetreLocale = { ...testLocale, lengthUnit: 'millimetres' };
