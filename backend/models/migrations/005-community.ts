import { key, linkedTo, type Migration, ownedBy, required } from './columns';

export const community: Migration = async ({ schema }) => {
  await schema
    .createTable('teams')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('name', 'text', required)
    .addColumn('color', 'text', required)
    .execute();

  await schema
    .createTable('pointEntries')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', required)
    .addColumn('teamId', 'text', ownedBy('teams'))
    .addColumn('delta', 'integer', required)
    .addColumn('reason', 'text', required)
    .addColumn('byUserId', 'text', linkedTo('users'))
    .addColumn('createdAt', 'text', required)
    .addColumn('attemptId', 'text')
    .addUniqueConstraint('pointsByAttempt', ['teamId', 'byUserId', 'attemptId'])
    .execute();

  await schema
    .createTable('reveals')
    .addColumn('id', 'text', key)
    .addColumn('winnerTeamId', 'text', ownedBy('teams'))
    .addColumn('startedAt', 'text', required)
    .execute();

  await schema
    .createTable('polls')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('question', 'text', required)
    .addColumn('options', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('closesAt', 'text')
    .execute();

  await schema
    .createTable('votes')
    .addColumn('pollId', 'text', ownedBy('polls'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('optionIndex', 'integer', required)
    .addPrimaryKeyConstraint('oneVoteEach', ['userId', 'pollId'])
    .execute();
  await schema.createIndex('votesByOption').on('votes').columns(['pollId', 'optionIndex']).execute();

  await schema
    .createTable('messages')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('userId', 'text', linkedTo('users'))
    .addColumn('text', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('attemptId', 'text')
    .addUniqueConstraint('messagesByAttempt', ['userId', 'campId', 'attemptId'])
    .execute();

  for (const table of ['teams', 'pointEntries', 'polls', 'messages']) {
    await schema.createIndex(`${table}ByCamp`).on(table).columns(['campId', 'id']).execute();
  }
};
