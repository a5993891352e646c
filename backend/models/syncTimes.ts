import { prepared } from './prepared';

/** A scope's last stamp, and when the database was last restored. */
export const readSyncTimes = prepared((db, { scope }: { scope: string }) =>
  db.selectNoFrom([
    db.selectFrom('syncScopes').select('stampMs').where('scope', '=', scope).as('stampMs'),
    db.selectFrom('meta').select('value').where('key', '=', 'restoredAt').as('restoredAt'),
  ]),
);
