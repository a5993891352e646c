import { prepared } from './prepared';

/** Locks one registration and nothing else, so that scans of different tickets never wait for each other. */
export const lockCampTicket = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('registrations')
    .innerJoin('camps', 'camps.id', 'campId')
    .select([
      'registrations.id',
      'registrations.id as registrationId',
      'campId as scopeId',
      'qrToken as token',
      'admissionId',
      'checkedInAt as admittedAt',
      'checkedInBy as admittedBy',
      'registrations.status',
      'userId',
      'personName',
      'birthDate',
      'notes',
      'timeZone',
      'title as campTitle',
      'camps.status as campStatus',
    ])
    .where('registrations.id', '=', id)
    .forNoKeyUpdate('registrations'),
);

export type AdmittedTicket = Record<'id' | 'admissionId' | 'admittedAt' | 'admittedBy', string>;

export const markCheckedIn = prepared((db, { id, admissionId, admittedAt, admittedBy }: AdmittedTicket) =>
  db
    .updateTable('registrations')
    .set({ status: 'checkedIn', admissionId, checkedInAt: admittedAt, checkedInBy: admittedBy })
    .where('id', '=', id),
);

/** The columns of a registration that is not checked in. */
export const NOT_CHECKED_IN = { admissionId: null, checkedInAt: null, checkedInBy: null };
