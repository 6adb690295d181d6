import { useTheme } from '../../src/theme/useTheme';

const STREETS =
  'M0 28L400 58M0 112L400 96M62 0L40 150M138 0L150 150M262 0L246 150M338 0L352 150M146 78L400 140';
const RIVER = 'M-10 70C60 60 70 130 130 160';
const PARK = 'M268 58L334 63L337 90L264 93Z';
const PIN = 'M200 88c-8-11-13-17-13-25a13 13 0 0 1 26 0c0 8-5 14-13 25z';

/** Stands in for the native map with the same drawing for every place. */
export function PlaceMap({ name }) {
  const { colors } = useTheme();

  return (
    <svg
      role="img"
      aria-label={name}
      viewBox="0 0 400 150"
      preserveAspectRatio="xMidYMid slice"
      height="100%"
      fill="none"
    >
      <path d={PARK} fill={colors.successContainer} />
      <path d={RIVER} stroke={colors.primaryContainer} strokeWidth={16} />
      <path d={STREETS} stroke={colors.surface} strokeWidth={7} />
      <path d={PIN} fill={colors.primary} />
      <circle cx={200} cy={63} r={5} fill={colors.onPrimary} />
    </svg>
  );
}
