import type { Language } from '@/types/accounts';
import type { Place } from '@/types/travel';
import { foldText, searchTerms } from '@/utils/searchText';
import type { Reader } from '../../context';
import { findRole } from '../../models/access';
import { camps } from '../../models/camps';
import { findNearestTown, searchTowns, type Town } from '../../models/towns';

const MAX_RESULTS = 10;
const MAX_CANDIDATES = 60;
const KM_PER_DEGREE = 111;

/** Where a camp is, give or take `withinKm`. */
export interface Origin {
  lat: number;
  lng: number;
  withinKm: number;
}

/** Few camps have coordinates, but every one has a time zone, and a zone is named after a city. */
export async function locateCamp(
  { db }: Reader,
  userId: string,
  campId: string,
): Promise<Origin | undefined> {
  const camp = (await findRole(db, campId, userId)) && (await camps.find(db, campId));
  if (!camp) return undefined;
  if (camp.lat !== null && camp.lng !== null) return { lat: camp.lat, lng: camp.lng, withinKm: 50 };
  const words = searchTerms(camp.timeZone.split('/').at(-1) ?? '').map((word) => `"${word}"`);
  const [city] = searchTowns(`name:(${words.join(' ')})`, 1);
  return city && { lat: city.lat, lng: city.lng, withinKm: 500 };
}

function remoteness(town: Town, { lat, lng, withinKm }: Origin): number {
  const east = (((town.lng - lng + 540) % 360) - 180) * Math.cos((lat * Math.PI) / 180);
  return Math.log10(withinKm + KM_PER_DEGREE * Math.hypot(town.lat - lat, east));
}

/** Large and nearby towns come first. After the first word, a region or country counts too, also by its letters. */
export function searchPlaces(query: string, language: Language, origin?: Origin): Place[] {
  const [first, ...rest] = searchTerms(query);
  if (!first) return [];
  const others = rest.map((term) => `"${term}"*`).join(' ');
  const [whole = [], begun = []] = [`"${first}"`, `"${first}"*`].map((name) =>
    searchTowns(`name:${name} ${others}`, MAX_CANDIDATES),
  );
  const typed = foldText(query);
  // In powers of ten: a whole word outweighs ten times the people, and so does the whole name.
  const scored = (town: Town, bonus: number): [number, Town & { score: number }] => {
    const fit = bonus + Number(foldText(town.name) === typed);
    const score = Math.log10(town.population + 1000) + fit - (origin ? 2 * remoteness(town, origin) : 0);
    return [town.id, { ...town, score }];
  };
  const towns = new Map([...begun.map((town) => scored(town, 0)), ...whole.map((town) => scored(town, 1))]);
  const countries = new Intl.DisplayNames(language, { type: 'region' });
  return [...towns.values()]
    .sort((a, b) => b.score - a.score)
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
