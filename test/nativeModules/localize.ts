import type { FakeDevice } from './fakeDevice';

/** react-native-localize. Every method is synchronous and reads the settings anew. */
export function createLocalizeModule(device: FakeDevice) {
  const toCountryCode = (region: string) => (region === '419' ? 'UN' : region);

  function describeLocale(languageTag: string) {
    const { language, script, region = device.locale.country } = new Intl.Locale(languageTag);
    const countryCode = toCountryCode(region);
    return {
      languageCode: language,
      countryCode,
      languageTag: [language, script, countryCode].filter(Boolean).join('-'),
      isRTL: ['ar', 'fa', 'he', 'ur'].includes(language),
      ...(script && { scriptCode: script }),
    };
  }

  return {
    getCountry: () => toCountryCode(device.locale.country),
    getLocales: () => device.locale.languageTags.map(describeLocale),
    getNumberFormatSettings: () => ({
      decimalSeparator: device.locale.decimalSeparator,
      groupingSeparator: device.locale.groupingSeparator,
    }),
    uses24HourClock: () => device.locale.uses24HourClock,
  };
}
