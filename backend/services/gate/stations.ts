import type { Reader } from '../../context';
import { listOrganizerPosts } from '../../models/organizers';
import { listRideViews } from '../../models/rides';
import { findCampStation, findRideStation } from '../../models/stations';
import { forbidden } from '../../refusal';
import { campDay } from './campDay';
import type { Staff, StationCamp } from './staff';

/** Where a scanner stands, and with what right. */
export interface Station {
  actor: Staff;
  campId: string;
  /** Set at one car. */
  rideId: string | null;
  /** The camp's own calendar day. */
  today: string;
  endDate: string;
  isOrganizer: boolean;
  /** The group that a pass is tied to. */
  group: string | null;
}

const stationAt = ({ now }: Reader, actor: Staff, camp: StationCamp, rideId: string | null): Station => ({
  actor,
  campId: camp.id,
  rideId,
  today: campDay(now(), camp.timeZone),
  endDate: camp.endDate,
  isOrganizer: actor.kind === 'user' && camp.organizerId === actor.id,
  group: actor.kind === 'pass' ? actor.group : null,
});

/** Undefined when, for this caller, there is no such camp. Throws when they may not scan there. */
export async function enterCamp(reader: Reader, actor: Staff, campId: string): Promise<Station | undefined> {
  const known = (actor.kind === 'pass' ? [actor.camp] : actor.camps).find(({ id }) => id === campId);
  if (known) return stationAt(reader, actor, known, null);
  const [camp] = await findCampStation(reader.db, { campId, userId: actor.id });
  const station = camp && stationAt(reader, actor, camp, null);
  if (station?.isOrganizer) return station;
  if (camp && camp.status !== 'draft') throw forbidden();
  return undefined;
}

export async function enterRide(reader: Reader, actor: Staff, rideId: string): Promise<Station | undefined> {
  const [camp] = await findRideStation(reader.db, { rideId, userId: actor.id });
  if (!camp) return undefined;
  const station = stationAt(reader, actor, camp, rideId);
  const isOwn = actor.kind === 'pass' ? actor.camp.id === camp.id : actor.id === camp.driverId;
  if (!isOwn && !station.isOrganizer) throw forbidden();
  return station;
}

export const staffsAnyStation = async ({ db }: Reader, actor: Staff, orDrives: boolean): Promise<boolean> =>
  actor.kind === 'pass' ||
  (await listOrganizerPosts(db, { userId: actor.id })).length > 0 ||
  (orDrives && (await listRideViews(db, { 'rides.driverId': actor.id })).length > 0);
