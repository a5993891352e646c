import type { Kysely } from 'kysely';
import type { CoreTables } from './core';
import type { TravelTables } from './travel';

export type Tables = CoreTables & TravelTables;

export type Db = Kysely<Tables>;
