import { rowsOf } from './rows';
import type { Db, Tables } from './tables';

export type MessageRow = Tables['messages'];

export const messages = rowsOf('messages');

/** Gives the first message back when the attempt is a repeat. */
export const insertMessage = (db: Db, message: MessageRow): Promise<MessageRow> =>
  db
    .insertInto('messages')
    .values(message)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'campId', 'attemptId']).doUpdateSet({ attemptId: message.attemptId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

/** Newest first. */
export const listMessages = (
  db: Db,
  campId: string,
  before: string | undefined,
  limit: number,
): Promise<(MessageRow & { name: string | null })[]> =>
  db
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('messages')
    .select('name')
    .where('campId', '=', campId)
    .$call((query) => (before ? query.where('messages.id', '<', before) : query))
    .orderBy('messages.id', 'desc')
    .limit(limit)
    .execute();

export const eraseMessageText = (
  db: Db,
  filter: { id: string } | { userId: string },
): Promise<{ id: string; campId: string }[]> =>
  db
    .updateTable('messages')
    .set({ text: '' })
    .where((where) => where.and(filter))
    .where('text', '!=', '')
    .returning(['id', 'campId'])
    .execute();
