import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

/** Migrations see no table types: those describe today's schema, not the one that a migration meets. */
export type Migration = (db: Kysely<unknown>) => Promise<void>;

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const key: Column = (column) => column.primaryKey().notNull();
export const required: Column = (column) => column.notNull();

/** A required link to a row of `table`, whose deletion takes this row with it. */
export const ownedBy =
  (table: string): Column =>
  (column) =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

/** An optional link to a row of `table`, which is emptied when that row is deleted. */
export const linkedTo =
  (table: string): Column =>
  (column) =>
    column.references(`${table}.id`).onDelete('set null');
