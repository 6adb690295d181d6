const MONDAY = 1;

// From the week data of Unicode CLDR 48. Every other region starts on Monday.
const REGION_GROUPS = [
  { firstWeekday: 5, regions: 'MV' },
  { firstWeekday: 6, regions: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY' },
  {
    firstWeekday: 7,
    regions:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP ' +
      'KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH ' +
      'TT TW UM US VE VI WS YE ZA ZW',
  },
];

/** Returns 1 (Monday) to 7 (Sunday) for an ISO 3166-1 alpha-2 `region`. */
export function getRegionFirstWeekday(region) {
  const group = REGION_GROUPS.find(({ regions }) =>
    regions.split(' ').includes(region),
  );
  return group?.firstWeekday ?? MONDAY;
}
