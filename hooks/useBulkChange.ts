import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallFailure } from '@/api/failure';
import { changeSeveral } from '@/api/registrations';
import { checkInSeveral, checkOutSeveral } from '@/api/roster';
import type { Camp } from '@/types/camps';
import type { GroupOutcome } from '@/types/gate';
import type { BulkOutcome } from '@/types/registrations';
import { clockInZone, dayInZone, instantInZone } from '@/utils/campTime';
import { LIMITS } from '@/utils/limits';
import { DESK_TOPICS } from './roster';
import { type Form, useForm } from './useForm';

export const BULK_TASKS = ['checkin', 'checkout', 'group', 'hold', 'release'] as const;
export type BulkTask = (typeof BULK_TASKS)[number];

/** Each task shows and sends only its own. */
export interface BulkValues {
  wholeHouseholds: boolean;
  group: string;
  reason: string;
  when: 'now' | 'earlier';
  day: string;
  time: string;
  collectedBy: string;
  why: string;
  plan: 'away' | 'gone';
}

export interface BulkResult {
  changed: number;
  skipped: { id: string; personName: string; why: string }[];
}

function arrivalTime({ when, day, time }: BulkValues, timeZone: string): string | undefined {
  if (when === 'now') return undefined;
  if (!day || !time) throw new CallFailure({ reason: 'required', field: day ? 'at' : 'day' });
  return instantInZone(day, time, timeZone);
}

function send(
  camp: Camp,
  task: BulkTask,
  ids: string[],
  values: BulkValues,
  attemptId: string,
): Promise<BulkOutcome | GroupOutcome> {
  const { wholeHouseholds, group, reason, collectedBy, why, plan } = values;
  if (task === 'checkin')
    return checkInSeveral(camp.id, { ids, at: arrivalTime(values, camp.timeZone) }, attemptId);
  if (task !== 'checkout') return changeSeveral(camp.id, task, { ids, wholeHouseholds, group, reason });
  const adult = { collectedBy: collectedBy.trim() || undefined, why: why.trim() || undefined };
  return checkOutSeveral(camp.id, { ids, ...adult, returning: plan === 'away' }, attemptId);
}

/** One change for many people, sent in as many calls as the server's limit asks for. */
export function useBulkChange(
  camp: Camp,
  task: BulkTask,
  ids: string[],
  onDone: (result: BulkResult) => void,
): Form<BulkValues> {
  const { t } = useTranslation();
  const [initial] = useState((): BulkValues => {
    const day = dayInZone(new Date(), camp.timeZone);
    return {
      wholeHouseholds: task !== 'group',
      group: '',
      reason: '',
      when: 'now',
      day,
      time: clockInZone(new Date(), camp.timeZone),
      collectedBy: '',
      why: '',
      plan: day < camp.endDate ? 'away' : 'gone',
    };
  });

  async function save(values: BulkValues, attemptId: string): Promise<BulkResult> {
    let changed = 0;
    const skipped = new Map<string, BulkResult['skipped'][number]>();
    for (let start = 0; start < ids.length; start += LIMITS.listItems) {
      const outcome = await send(
        camp,
        task,
        ids.slice(start, start + LIMITS.listItems),
        values,
        `${attemptId}-${start}`,
      );
      changed += outcome.changed;
      for (const person of outcome.skipped) {
        const why =
          'reason' in person ? t(`refusal.${person.reason}`) : t(`roster.statuses.${person.status}`);
        skipped.set(person.id, { ...person, why });
      }
    }
    return { changed, skipped: [...skipped.values()] };
  }

  return useForm(initial, (values, { attemptId }) => save(values, attemptId), {
    refresh: DESK_TOPICS,
    onDone,
  });
}
