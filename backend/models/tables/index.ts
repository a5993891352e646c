import type { Kysely } from 'kysely';
import type { AccountTables } from './accounts';
import type { CommunityTables } from './community';
import type { CoreTables } from './core';
import type { GateTables } from './gate';
import type { ProgrammeTables } from './programme';
import type { RegistrationTables } from './registrations';
import type { TicketTables } from './tickets';
import type { TravelTables } from './travel';

export type Tables = CoreTables &
  AccountTables &
  RegistrationTables &
  TicketTables &
  GateTables &
  TravelTables &
  ProgrammeTables &
  CommunityTables;

export type Db = Kysely<Tables>;
