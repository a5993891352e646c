import type { Db } from './tables';

/** Deletes a camp's photos and songs, and says which files they had. */
export async function deleteCampMedia(
  db: Db,
  campId: string,
): Promise<{ photos: { id: string }[]; songs: { audioFile: string | null }[] }> {
  // An upload in flight holds its album, so its photo is either listed here or refused.
  await db.selectFrom('albums').select('id').where('campId', '=', campId).forNoKeyUpdate().execute();
  return {
    photos: await db.deleteFrom('photos').where('campId', '=', campId).returning('id').execute(),
    songs: await db.deleteFrom('songs').where('campId', '=', campId).returning('audioFile').execute(),
  };
}

/** Most rows go with the camp's own. These are the tables that no foreign key ties to it. */
export async function deleteCampRows(db: Db, campId: string): Promise<void> {
  const ticketIds = db
    .selectFrom('registrations')
    .select('id')
    .where('campId', '=', campId)
    .unionAll(
      db
        .selectFrom('seats')
        .innerJoin('rides', 'rides.id', 'rideId')
        .select('seats.id')
        .where('rides.campId', '=', campId),
    );
  await db.deleteFrom('retiredTokens').where('ticketId', 'in', ticketIds).execute();
  await db.deleteFrom('camps').where('id', '=', campId).execute();
  // After the tickets, so that a scan in flight has been logged by now.
  await db.deleteFrom('scans').where('campId', '=', campId).execute();
  for (const table of ['syncScopes', 'removals'] as const)
    await db.deleteFrom(table).where('scope', 'like', `% ${campId}`).execute();
}
