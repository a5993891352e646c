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
import { RosterScreen } from './gate/roster';
import { ScanLogScreen } from './gate/scan-log';
import { ScannerScreen } from './gate/scanner';
import { ConsoleScreen } from './organizer/console';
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
type ScreenTable<Names extends keyof (StackParams & TabParams)> = {
  [Name in Names]: { path: string; component: ComponentType<ScreenProps<Name>> };
};

export const tabScreens: ScreenTable<keyof TabParams> = {
  Home: { path: 'home', component: HomeScreen },
  Camps: { path: 'camps', component: CampsScreen },
  Tickets: { path: 'tickets', component: TicketsScreen },
  Family: { path: 'family', component: FamilyScreen },
  Settings: { path: 'settings', component: SettingsScreen },
};

export const stackScreens: ScreenTable<
  Exclude<
    keyof StackParams,
    'SignIn' | 'ProfileSetup' | 'Tabs' | 'GatePasses' | 'RollCalls' | 'RollCall' | 'Import' | 'Badges'
  >
> = {
  Camp: { path: 'camps/:campId', component: CampDetailScreen },
  Registration: { path: 'camps/:campId/register', component: RegistrationScreen },
  Console: { path: 'camps/:campId/console', component: ConsoleScreen },
  Organizers: { path: 'camps/:campId/organizers', component: OrganizersScreen },
  Scanner: { path: 'camps/:campId/scanner', component: ScannerScreen },
  Roster: { path: 'camps/:campId/roster', component: RosterScreen },
  ScanLog: { path: 'camps/:campId/scans', component: ScanLogScreen },
  Travel: { path: 'camps/:campId/travel', component: TravelScreen },
  Ride: { path: 'camps/:campId/rides/:id', component: RideScreen },
  Boarding: { path: 'camps/:campId/rides/:id/boarding', component: BoardingScreen },
  Schedule: { path: 'camps/:campId/schedule', component: ScheduleScreen },
  Songbook: { path: 'camps/:campId/songs', component: SongbookScreen },
  Song: { path: 'camps/:campId/songs/:id', component: SongScreen },
  Albums: { path: 'camps/:campId/albums', component: AlbumsScreen },
  Album: { path: 'camps/:campId/albums/:id', component: AlbumScreen },
  Community: { path: 'camps/:campId/community', component: CommunityScreen },
  Teams: { path: 'camps/:campId/teams', component: TeamsScreen },
  Reveal: { path: 'camps/:campId/reveal', component: RevealScreen },
};

/** A table's rows for a navigator, which hands each screen its own route. */
export const rowsOf = <Name extends string>(
  table: Record<Name, unknown>,
): [Name, { component: ComponentType }][] => Object.entries(table) as [Name, { component: ComponentType }][];

export const pathsOf = (table: Record<string, { path: string }>): Record<string, string> =>
  Object.fromEntries(Object.entries(table).map(([name, { path }]) => [name, path]));
