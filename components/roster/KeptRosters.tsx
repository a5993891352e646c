import { type ReactNode, useEffect } from 'react';
import { useCamps } from '@/hooks/camps';
import { useRosterKeeping } from '@/hooks/keptRoster';
import { allowKeptRosters } from '@/stores/keptRosters';

function KeptRoster({ campId }: { campId: string }): null {
  useRosterKeeping(campId);
  return null;
}

/** Keeps on the device the rosters of the camps that the user organizes now, and no others. It draws nothing. */
export function KeptRosters(): ReactNode {
  const campIds = useCamps()
    .data?.filter(({ role, status }) => role === 'organizer' && status !== 'past')
    .map(({ id }) => id);
  const allowed = campIds?.join();
  useEffect(() => {
    if (allowed !== undefined) void allowKeptRosters(allowed.split(',').filter(Boolean));
  }, [allowed]);
  return campIds?.map((campId) => <KeptRoster key={campId} campId={campId} />);
}
