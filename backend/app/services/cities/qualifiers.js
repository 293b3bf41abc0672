// A qualifier is the text after a city's name: a region, a country, or a region and then a country.
import { foldName } from './foldName.js';

const COUNTRY_ALIASES = {
  AE: ['UAE', 'Emirates'],
  AU: ['AUS'],
  CA: ['CAN'],
  CD: ['DRC', 'DR Congo', 'Congo'],
  CG: ['Congo'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'GBR', 'Britain', 'Great Britain'],
  KR: ['Korea'],
  MM: ['Myanmar', 'Burma'],
  NL: ['Holland', 'The Netherlands'],
  SA: ['KSA'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'United States of America'],
  ZA: ['RSA'],
};

// Postal abbreviations that are neither the GeoNames region code nor the region's initials.
const REGION_ABBREVIATIONS = {
  'AU.04': 'QLD',
  'AU.06': 'TAS',
  'AU.07': 'VIC',
  'CA.01': 'AB',
  'CA.03': 'MB',
  'CA.08': 'ON',
  'CA.09': 'PE',
  'CA.10': 'QC',
  'CA.11': 'SK',
  'CA.12': 'YT',
  'CA.14': 'NU',
};

const englishCountryNames = new Intl.DisplayNames('en-GB', { type: 'region' });
const countryKeysByCode = new Map();

export function getCountryName(countryCode) {
  return englishCountryNames.of(countryCode);
}

/** Keys have no spaces, so "D.C." equals "DC". */
function toKey(name) {
  return foldName(name).replaceAll(' ', '');
}

function getCountryKeys(countryCode) {
  if (!countryKeysByCode.has(countryCode)) {
    const { language } = new Intl.Locale('und', { region: countryCode }).maximize();
    const names = [
      countryCode,
      getCountryName(countryCode),
      getCountryName(countryCode).replace('&', 'and'),
      new Intl.DisplayNames('en-GB', { type: 'region', style: 'short' }).of(countryCode),
      new Intl.DisplayNames(language, { type: 'region' }).of(countryCode),
      ...(COUNTRY_ALIASES[countryCode] ?? []),
    ];
    countryKeysByCode.set(countryCode, [...new Set(names.map(toKey))]);
  }
  return countryKeysByCode.get(countryCode);
}

function getRegionKeys({ countryCode, regionCode, region }) {
  const initials = region?.match(/\p{Lu}/gu)?.join('');
  return [region, regionCode, initials, REGION_ABBREVIATIONS[`${countryCode}.${regionCode}`]]
    .filter((name) => name?.length > 1 && !/^\d+$/.test(name))
    .map(toKey);
}

/** Returns every qualifier that selects `city`, folded and without spaces. */
export function getQualifiers(city) {
  const countryKeys = ['', ...getCountryKeys(city.countryCode)];
  return ['', ...getRegionKeys(city)].flatMap((regionKey) =>
    countryKeys.map((countryKey) => regionKey + countryKey),
  );
}
