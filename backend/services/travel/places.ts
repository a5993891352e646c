import type { Language } from '@/types/accounts';
import type { Place } from '@/types/travel';
import { searchTerms } from '@/utils/searchText';
import { findNearestTown, searchTowns } from '../../models/towns';

const MAX_RESULTS = 10;

/** Towns whose name holds every word come first. After the first word, a region or country counts too. */
export function searchPlaces(query: string, language: Language): Place[] {
  const [first, ...rest] = searchTerms(query).map((term) => `"${term}"*`);
  if (!first) return [];
  const matches = [`name:(${first} ${rest.join(' ')})`, `name:${first} ${rest.join(' ')}`].flatMap((match) =>
    searchTowns(match, MAX_RESULTS),
  );
  const countries = new Intl.DisplayNames(language, { type: 'region' });
  return [...new Map(matches.map((town) => [town.id, town])).values()]
    .slice(0, MAX_RESULTS)
    .map(({ name, region, country, lat, lng }) => ({
      label: [name, region, countries.of(country)].filter(Boolean).join(', '),
      lat,
      lng,
    }));
}

export const townNear = (lat: number, lng: number): string =>
  (findNearestTown(lat, lng, 0.1) ?? findNearestTown(lat, lng, 2) ?? findNearestTown(lat, lng, 360))?.name ??
  '';
