import { LIMITS } from '@/utils/limits';
import { reportError } from '../controllers/diagnostics';
import { checkHealth, showBackups } from '../controllers/health';
import { anyone, campCreator } from '../middlewares/guards';
import { perMinute } from '../middlewares/rateLimit';
import { type Route, route } from './route';

export const operationsRoutes: Route[] = [
  route('get', '/health', anyone, checkHealth),
  route('get', '/backups', campCreator, showBackups),
  route('post', '/diagnostics', perMinute(LIMITS.errorReportsPerMinute, anyone), reportError),
];
