import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';
import { foldText } from '@/utils/searchText';
import { key, linkedTo, type Migration, ownedBy, required } from './columns';

const OPTIONAL_COLUMNS = [
  'phone',
  'holdReason',
  'noteFollowedUpAt',
  'mergedIntoId',
  'erasureAskedAt',
  'erasedAt',
  'leftAt',
  'leftWith',
  'collectors',
];
const COLUMN_DEFAULTS = {
  group: '',
  phoneDigits: '',
  distinctUpTo: '',
  presence: 'expected',
  isChild: 0,
  organizerOnly: 0,
  organizerOnlyLocked: 0,
};

const startsAs =
  (value: string | number) =>
  (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
    column.notNull().defaultTo(value);

async function addColumns({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('households')
    .addColumn('id', 'text', key)
    .addColumn('campId', 'text', ownedBy('camps'))
    .addColumn('userId', 'text', linkedTo('users'))
    .addColumn('name', 'text', required)
    .addColumn('searchName', 'text', startsAs(''))
    .addColumn('phone', 'text')
    .addColumn('phoneDigits', 'text', startsAs(''))
    .addColumn('hold', 'integer', required)
    .addColumn('holdReason', 'text')
    .addUniqueConstraint('householdsByAccount', ['userId', 'campId'])
    .execute();
  await schema.createIndex('householdsByCamp').on('households').column('campId').execute();

  const registrations = schema.alterTable('registrations');
  // SQLite adds a link to a table that has rows only if it may be null.
  await registrations
    .addColumn('householdId', 'text', (column) => column.references('households.id').onDelete('cascade'))
    .execute();
  for (const name of OPTIONAL_COLUMNS) await registrations.addColumn(name, 'text').execute();
  for (const [name, value] of Object.entries(COLUMN_DEFAULTS))
    await registrations.addColumn(name, value === 0 ? 'integer' : 'text', startsAs(value)).execute();

  await schema
    .createIndex('registrationsByHousehold')
    .on('registrations')
    .columns(['householdId', 'sequence'])
    .execute();
  const rareValues = { registrationsByMerge: 'mergedIntoId', registrationsToErase: 'erasureAskedAt' };
  for (const [name, column] of Object.entries(rareValues)) {
    await schema
      .createIndex(name)
      .on('registrations')
      .column(column)
      .where(sql.ref(column), 'is not', null)
      .execute();
  }
}

/** An account's people in a camp become a household. Someone whose account is gone is one alone. */
async function formHouseholds(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into households (id, "campId", "userId", name, phone, hold)
    select min(r.id), r."campId", min(r."userId"), coalesce(min(u.name), ''), min(u.phone), max(r."holdsAccount")
    from registrations r left join users u on u.id = r."userId"
    group by r."campId", coalesce(r."userId", r.id)`.execute(db);
  await sql`
    update registrations set
      "householdId" = coalesce(
        (select h.id from households h where h."userId" = registrations."userId" and h."campId" = registrations."campId"),
        id),
      "group" = coalesce((select church from users where users.id = registrations."userId" and "personId" is not null), ''),
      presence = case when status = 'checkedIn' then 'onSite' else 'expected' end,
      "erasedAt" = case when "personId" is null then ${new Date().toISOString()} end`.execute(db);

  const { rows: heads } = await sql<{ userId: string; name: string; phone: string | null }>`
    select distinct "userId", name, phone from households where "userId" is not null`.execute(db);
  for (const { userId, name, phone } of heads) {
    await sql`
      update households set "searchName" = ${foldText(name)}, "phoneDigits" = ${phone?.replace(/\D/g, '') ?? ''}
      where "userId" = ${userId}`.execute(db);
  }
}

export const households: Migration = async (db) => {
  await addColumns(db);
  await formHouseholds(db);
  await db.schema.alterTable('registrations').dropColumn('holdsAccount').execute();
};
