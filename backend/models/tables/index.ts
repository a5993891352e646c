import type { Kysely } from 'kysely';
import type { CoreTables } from './core';

export type Tables = CoreTables;

export type Db = Kysely<Tables>;
