import { ageOn } from './campTime';

export const ADULT_AGE = 18;

/** A child is under 18 on `day`. With no birth date, what the desk or the import was told counts. */
export function isChild(
  person: { birthDate?: string | null; isChild?: number | boolean },
  day: string,
): boolean {
  const age = ageOn(day, person.birthDate ?? null);
  return age === null ? Boolean(person.isChild) : age < ADULT_AGE;
}
