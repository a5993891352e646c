import type { Registration } from '@/types/registrations';
import { ageOn, dayInZone } from '@/utils/campTime';
import type { Work } from '../../context';
import { findRole } from '../../models/access';
import { lockCampTicket, markCheckedIn, NOT_CHECKED_IN } from '../../models/checkin';
import { listOrganizerPosts } from '../../models/organizers';
import { listHousehold, registrations } from '../../models/registrations';
import { seats } from '../../models/seats';
import { brokenRule, forbidden, found } from '../../refusal';
import { logUndo } from './admission';
import type { Gate } from './gate';
import { announceRegistration, changeRegistration } from '../registrations/registrationChanges';

type CampGateTicket = Awaited<ReturnType<typeof lockCampTicket>>[number];

export const checkinGate: Gate<CampGateTicket> = {
  kind: 'checkin',

  async enterStation(db, campId, userId) {
    const role = await findRole(db, campId, userId);
    if (role && role !== 'organizer') throw forbidden();
    return role && { campId, rideId: null };
  },

  staffsAnyStation: async (db, userId) => (await listOrganizerPosts(db, { userId })).length > 0,

  lockTicket: async (db, id) => (await lockCampTicket(db, { id }))[0],

  isOtherKind: async (db, { ticketId, scopeId }) => (await seats.find(db, ticketId))?.rideId === scopeId,

  wrongStation: ({ campTitle, campStatus }) => ({
    result: 'invalid',
    reason: 'wrong_camp',
    campTitle: campStatus === 'draft' ? undefined : campTitle,
  }),

  obstacle: ({ status }) => (status === 'pending' || status === 'cancelled' ? status : undefined),

  async admit(work, ticket) {
    await markCheckedIn(work.db, ticket);
    announceRegistration(work, { campId: ticket.scopeId, userId: ticket.userId });
  },

  async green({ db }, { id, scopeId: campId, userId, personName, birthDate, notes, admittedAt, timeZone }) {
    const today = dayInZone(admittedAt, timeZone);
    const household = (userId ? await listHousehold(db, { userId, campId }) : [])
      .filter((other) => other.id !== id && other.status !== 'cancelled')
      .map((other) => ({
        id: other.id,
        personName: other.personName,
        status: other.status,
        age: ageOn(today, other.birthDate),
        notes: other.notes,
      }));
    return {
      result: 'ok',
      id,
      personName,
      checkedInAt: admittedAt,
      age: ageOn(today, birthDate),
      notes,
      household,
    };
  },

  already: ({ personName, admittedAt }, byName) => ({
    result: 'already',
    reason: 'already_checked_in',
    personName,
    checkedInAt: admittedAt,
    byName,
  }),
};

export async function undoCheckin(work: Work, id: string, byUserId: string): Promise<Registration> {
  const { status, campId, admissionId, personId } = found(await registrations.lock(work.db, id));
  if (status !== 'checkedIn') throw brokenRule('not_checked_in');
  await logUndo(work, { kind: 'checkin', campId, rideId: null, registrationId: id, byUserId, admissionId });
  // A deleted person's row was kept only because they had arrived.
  return changeRegistration(work, id, { status: personId ? 'confirmed' : 'cancelled', ...NOT_CHECKED_IN });
}
