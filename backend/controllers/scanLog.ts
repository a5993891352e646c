import type { ScanEntry } from '@/types/gate';
import type { Page } from '@/types/lists';
import type { History } from '@/types/moves';
import { getScanLog } from '../services/gate/log';
import { getHistory } from '../services/moves/history';
import type { CampCall } from './call';
import { readCursor } from './listQueries';

export const list = ({ backend, request, campId }: CampCall): Promise<Page<ScanEntry>> =>
  getScanLog(backend, campId, readCursor(request.query).cursor);

export const history = ({ backend, id }: CampCall): Promise<History> => getHistory(backend, id);
