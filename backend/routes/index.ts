import { accountRoutes } from './accounts';
import { campRoutes } from './camps';
import { communityRoutes } from './community';
import { gateRoutes } from './gate';
import { programmeRoutes } from './programme';
import type { Route } from './route';
import { travelRoutes } from './travel';

/** The whole API. The gate comes first, because routes are matched in order. */
export const routes: Route[] = [
  ...gateRoutes,
  ...accountRoutes,
  ...campRoutes,
  ...travelRoutes,
  ...programmeRoutes,
  ...communityRoutes,
];
