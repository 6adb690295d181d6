export function createFakePlaceSearch() {
  return { searchPlaces: async () => [] };
}
