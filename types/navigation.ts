import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export interface InCamp {
  campId: string;
}

interface CampRecord extends InCamp {
  id: string;
}

export type TabParams = {
  Home: undefined;
  Camps: undefined;
  Tickets: { camp?: string } | undefined;
  Family: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  Join: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Accounts: undefined;
  Camp: InCamp;
  Registration: InCamp;
  Console: InCamp;
  Organizers: InCamp;
  Scanner: InCamp;
  Roster: InCamp;
  ScanLog: InCamp;
  GatePasses: InCamp;
  RollCalls: InCamp;
  RollCall: CampRecord;
  Import: InCamp;
  Badges: InCamp & { group?: string; ids?: string[] };
  Travel: InCamp;
  Ride: CampRecord;
  Boarding: CampRecord;
  Schedule: InCamp;
  Songbook: InCamp;
  Song: CampRecord;
  Albums: InCamp;
  Album: CampRecord;
  Community: InCamp;
  Teams: InCamp;
  Reveal: InCamp;
};

/** The screens that need nothing but their camp. */
export type CampScreenName = {
  [Name in keyof StackParams]: InCamp extends StackParams[Name] ? Name : never;
}[keyof StackParams];

type AllParams = StackParams & TabParams;

export interface ScreenProps<Name extends keyof AllParams> {
  route: RouteProp<AllParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library takes our routes
    interface RootParamList extends StackParams {}
  }
}
