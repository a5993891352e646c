import type { ComponentType } from 'react';
import type { ScreenProps, StackParams, TabParams } from '@/types/navigation';
import { AlbumScreen } from './camp/album';
import { AlbumsScreen } from './camp/albums';
import { CommunityScreen } from './camp/community';
import { CampDetailScreen } from './camp/detail';
import { RegistrationScreen } from './camp/registration';
import { RevealScreen } from './camp/reveal';
import { ScheduleScreen } from './camp/schedule';
import { SongScreen } from './camp/song';
import { SongbookScreen } from './camp/songbook';
import { TeamsScreen } from './camp/teams';
import { BadgesScreen } from './gate/badges';
import { GatePassesScreen } from './gate/passes';
import { RollCallScreen } from './gate/roll-call';
import { RollCallsScreen } from './gate/roll-calls';
import { RosterScreen } from './gate/roster';
import { ScanLogScreen } from './gate/scan-log';
import { ScannerScreen } from './gate/scanner';
import { AccountsScreen } from './organizer/accounts';
import { ConsoleScreen } from './organizer/console';
import { ImportScreen } from './organizer/import';
import { OrganizersScreen } from './organizer/organizers';
import { CampsScreen } from './tabs/camps';
import { FamilyScreen } from './tabs/family';
import { HomeScreen } from './tabs/home';
import { SettingsScreen } from './tabs/settings';
import { TicketsScreen } from './tabs/tickets';
import { BoardingScreen } from './travel/boarding';
import { RideScreen } from './travel/ride';
import { TravelScreen } from './travel/travel';

/** `path` is the screen's address on the web. */
type ScreenTable<Names extends keyof (StackParams & TabParams), More = unknown> = {
  [Name in Names]: { path: string; component: ComponentType<ScreenProps<Name>> } & More;
};

type Stacked = Exclude<keyof StackParams, 'SignIn' | 'Join' | 'ProfileSetup' | 'Tabs'>;

export const tabScreens: ScreenTable<keyof TabParams> = {
  Home: { path: 'home', component: HomeScreen },
  Camps: { path: 'camps', component: CampsScreen },
  Tickets: { path: 'tickets', component: TicketsScreen },
  Family: { path: 'family', component: FamilyScreen },
  Settings: { path: 'settings', component: SettingsScreen },
};

/** `parent` is where the back arrow leads after a reload. */
export const stackScreens: ScreenTable<Stacked, { parent: Stacked | keyof TabParams }> = {
  Camp: { path: 'camps/:campId', parent: 'Camps', component: CampDetailScreen },
  Registration: { path: 'camps/:campId/register', parent: 'Camp', component: RegistrationScreen },
  Console: { path: 'camps/:campId/console', parent: 'Camp', component: ConsoleScreen },
  Organizers: { path: 'camps/:campId/organizers', parent: 'Console', component: OrganizersScreen },
  Scanner: { path: 'camps/:campId/scanner', parent: 'Console', component: ScannerScreen },
  Roster: { path: 'camps/:campId/roster', parent: 'Console', component: RosterScreen },
  ScanLog: { path: 'camps/:campId/scans', parent: 'Console', component: ScanLogScreen },
  GatePasses: { path: 'camps/:campId/passes', parent: 'Console', component: GatePassesScreen },
  RollCalls: { path: 'camps/:campId/roll-calls', parent: 'Console', component: RollCallsScreen },
  RollCall: { path: 'camps/:campId/roll-calls/:id', parent: 'RollCalls', component: RollCallScreen },
  Import: { path: 'camps/:campId/import', parent: 'Console', component: ImportScreen },
  Badges: { path: 'camps/:campId/badges', parent: 'Console', component: BadgesScreen },
  Accounts: { path: 'accounts', parent: 'Settings', component: AccountsScreen },
  Travel: { path: 'camps/:campId/travel', parent: 'Camp', component: TravelScreen },
  Ride: { path: 'camps/:campId/rides/:id', parent: 'Travel', component: RideScreen },
  Boarding: { path: 'camps/:campId/rides/:id/boarding', parent: 'Ride', component: BoardingScreen },
  Schedule: { path: 'camps/:campId/schedule', parent: 'Camp', component: ScheduleScreen },
  Songbook: { path: 'camps/:campId/songs', parent: 'Camp', component: SongbookScreen },
  Song: { path: 'camps/:campId/songs/:id', parent: 'Songbook', component: SongScreen },
  Albums: { path: 'camps/:campId/albums', parent: 'Camp', component: AlbumsScreen },
  Album: { path: 'camps/:campId/albums/:id', parent: 'Albums', component: AlbumScreen },
  Community: { path: 'camps/:campId/community', parent: 'Camp', component: CommunityScreen },
  Teams: { path: 'camps/:campId/teams', parent: 'Camp', component: TeamsScreen },
  Reveal: { path: 'camps/:campId/reveal', parent: 'Teams', component: RevealScreen },
};

/** A table's rows for a navigator, which hands each screen its own route. */
export const rowsOf = <Name extends string>(
  table: Record<Name, unknown>,
): [Name, { component: ComponentType }][] => Object.entries(table) as [Name, { component: ComponentType }][];

export const pathsOf = (table: Record<string, { path: string }>): Record<string, string> =>
  Object.fromEntries(Object.entries(table).map(([name, { path }]) => [name, path]));
