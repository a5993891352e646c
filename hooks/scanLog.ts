import { fetchScans } from '@/api/gate';
import type { ScanEntry } from '@/types/gate';
import { type Paged, usePages } from './lists';

export const useScanLog = (campId: string): Paged<ScanEntry> =>
  usePages(['scans', campId], (cursor) => fetchScans(campId, cursor));
