import { fetchScans } from '@/api/gate';
import type { ScanEntry } from '@/types/gate';
import { type Paged, usePages } from './lists';
import { useRefreshOnScan } from './useRefreshOnScan';

export function useScanLog(campId: string): Paged<ScanEntry> {
  useRefreshOnScan(campId, 'scans');
  return usePages(['gate', campId, 'scans'], (cursor) => fetchScans(campId, cursor));
}
