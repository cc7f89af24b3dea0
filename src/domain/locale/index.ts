export * from './dateFormats';
export { formatList } from './formatList';
export { getI18n } from './getI18n';
export * from './Language';
export * from './Locale';
export type { LocalePreferences } from './LocalePreferences';
export * from './numberFormats';
export { resolveRegionFormat, type RegionFormat } from './RegionFormat';
