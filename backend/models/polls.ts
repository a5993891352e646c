import { rowsOf } from './rows';
import type { Db, Tables } from './tables';

export const polls = rowsOf('polls');

export type PollFilter = { id: string } | { campId: string };

/** Newest first, each with the user's own vote. */
export const listPolls = (
  db: Db,
  filter: PollFilter,
  userId: string | null,
): Promise<(Tables['polls'] & { myVote: number | null })[]> =>
  db
    .selectFrom('polls')
    .leftJoin('votes', (join) => join.onRef('pollId', '=', 'id').on('userId', '=', userId))
    .selectAll('polls')
    .select('optionIndex as myVote')
    .where((where) => where.and(filter))
    .orderBy('id', 'desc')
    .execute();

export const countVotes = (
  db: Db,
  filter: PollFilter,
): Promise<{ pollId: string; optionIndex: number; count: unknown }[]> =>
  db
    .selectFrom('polls')
    .innerJoin('votes', 'pollId', 'id')
    .select(({ fn }) => ['pollId', 'optionIndex', fn.countAll().as('count')])
    .where((where) => where.and(filter))
    .groupBy(['pollId', 'optionIndex'])
    .execute();

export async function upsertVote(db: Db, vote: Tables['votes']): Promise<void> {
  await db
    .insertInto('votes')
    .values(vote)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'pollId']).doUpdateSet({ optionIndex: vote.optionIndex }),
    )
    .execute();
}
