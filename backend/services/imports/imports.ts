import type { ImportChoices, ImportReport, RosterImport } from '@/types/imports';
import { dayInZone } from '@/utils/campTime';
import type { Backend, Reader, Work } from '../../context';
import { camps } from '../../models/camps';
import { newOrderedId } from '../../models/ids';
import { imports, listImports } from '../../models/imports';
import { found, Refusal } from '../../refusal';
import type { SheetReading } from '../../sheets/people';
import { readSheet } from '../../sheets/readSheet';
import type { Actor } from '../moves/actor';
import { enrol, type Party } from '../registrations/enrolment';
import { takeBackEnrolment } from '../registrations/takingBack';
import { type MatchedHousehold, matchWithCamp } from './matching';

export async function readList(
  { db, now }: Reader,
  campId: string,
  upload: string,
  choices: ImportChoices,
): Promise<SheetReading> {
  const { timeZone } = found(await camps.find(db, campId));
  return readSheet({ upload, choices, today: dayInZone(now(), timeZone) });
}

const toReport = (reading: SheetReading, households: MatchedHousehold[]): ImportReport => ({
  ...reading,
  people: households.flatMap(({ people }) => people).sort((a, b) => a.row - b.row),
});

export const previewImport = async (
  { db }: Reader,
  campId: string,
  reading: SheetReading,
): Promise<ImportReport> => toReport(reading, await matchWithCamp(db, campId, reading.people));

const toParty = ({ id, name, people }: MatchedHousehold): Party => ({
  id,
  name,
  people: people
    .filter(({ outcome }) => outcome === 'new')
    .map(({ personName, birthDate, isChild, phone, group, notes }) => ({
      name: personName,
      birthDate,
      isChild: isChild ?? false,
      phone,
      group,
      notes,
    })),
});

/** Adds everyone who is new, or nobody. */
export async function importPeople(
  backend: Backend,
  actor: Actor,
  campId: string,
  reading: SheetReading,
): Promise<ImportReport> {
  const [problem] = reading.problems;
  if (problem) throw new Refusal(400, { ...(await previewImport(backend, campId, reading)), ...problem });
  return backend.write(async (work) => {
    // Under the camp's lock, two desks that import one list add it once.
    await camps.lock(work.db, campId);
    const households = await matchWithCamp(work.db, campId, reading.people);
    const parties = households.map(toParty).filter(({ people }) => people.length > 0);
    if (parties.length === 0) return toReport(reading, households);
    const added = (await enrol(work, campId, parties, { actor, why: 'imported' })).flatMap(
      ({ items }) => items,
    );
    const id = newOrderedId();
    const registrationIds = JSON.stringify(added.map((registration) => registration.id));
    await imports.insert(work.db, { id, campId, at: work.now(), count: added.length, registrationIds });
    return { id, ...toReport(reading, households) };
  });
}

export const getImports = ({ db }: Reader, campId: string): Promise<RosterImport[]> =>
  listImports(db, campId);

export async function takeImportBack(work: Work, actor: Actor, id: string): Promise<void> {
  const { campId, registrationIds } = found(await imports.remove(work.db, id));
  await takeBackEnrolment(work, campId, JSON.parse(registrationIds) as string[], actor);
}
