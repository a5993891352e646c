import { accountRoutes } from './accounts';
import { campRoutes } from './camps';
import { communityRoutes } from './community';
import { gateRoutes } from './gate';
import { importRoutes } from './imports';
import { operationsRoutes } from './operations';
import { programmeRoutes } from './programme';
import { registrationRoutes } from './registrations';
import { rosterRoutes } from './roster';
import type { Route } from './route';
import { ticketRoutes } from './tickets';
import { travelRoutes } from './travel';

/** The whole API. The gate comes first, because routes are matched in order. */
export const routes: Route[] = [
  ...gateRoutes,
  ...accountRoutes,
  ...campRoutes,
  ...registrationRoutes,
  ...ticketRoutes,
  ...rosterRoutes,
  ...importRoutes,
  ...travelRoutes,
  ...programmeRoutes,
  ...communityRoutes,
  ...operationsRoutes,
];
