import type { Kysely } from 'kysely';
import type { CommunityTables } from './community';
import type { CoreTables } from './core';
import type { ProgrammeTables } from './programme';
import type { TravelTables } from './travel';

export type Tables = CoreTables & TravelTables & ProgrammeTables & CommunityTables;

export type Db = Kysely<Tables>;
