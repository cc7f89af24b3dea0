/* eslint-disable lingui/no-unlocalized-strings -- ISO 3166 codes. */

/** The United States and its territories. */
export const usCountries = ['US', 'AS', 'GU', 'MP', 'PR', 'VI'];

/** Where an English date starts with the month. */
export const monthFirstCountries = [...usCountries, 'CA', 'PH'];

/** Where ductwork is sized in inches. `419` names no country, and is common on US phones. */
export const inchCountries = [...usCountries, 'CA', '419'];

export const letterPaperCountries = [
  ...usCountries,
  ...'419 BZ CA CL CO CR DO GT MX NI PA PH SV VE'.split(' '),
];

/** Where the currency symbol precedes an amount that has a decimal comma. */
export const currencyPrefixCountries = 'AR AT BO BR CL CO CR EC ID NL PY TR UY VE ZA'.split(' ');
