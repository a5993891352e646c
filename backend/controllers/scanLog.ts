import type { ScanEntry } from '@/types/gate';
import type { Page } from '@/types/lists';
import { listScans } from '../models/scans';
import { pageOf } from '../services/shared/lists';
import type { CampCall } from './call';
import { readCursor } from './listQueries';

export function list({ backend, request, campId }: CampCall): Promise<Page<ScanEntry>> {
  const { cursor } = readCursor(request.query);
  return pageOf(backend, cursor, (limit) => listScans(backend.db, campId, cursor, limit));
}
