import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveCamp } from '@/api/camps';
import { shiftSchedule } from '@/api/programme';
import { useSession } from '@/stores/session';
import type { Camp, CampInput, CampStatus } from '@/types/camps';
import type { ScheduleItem } from '@/types/programme';
import { addDays, daysBetween, hasEnded, isDuring } from '@/utils/campTime';
import { useContent } from './campContent';
import { type Form, useForm } from './useForm';

type Values = Omit<Required<CampInput>, 'capacity' | 'lat' | 'lng'> & {
  capacity: string;
  movesSchedule: boolean;
};

const BLANK = {
  title: '',
  place: '',
  startDate: '',
  endDate: '',
  priceNote: '',
  description: '',
  featured: false,
  status: 'open' as CampStatus,
  movesSchedule: true,
};

interface CampForm {
  form: Form<Values>;
  /** By how many days the schedule could follow the camp's new dates. */
  scheduleShift: number;
}

export function useCampForm(camp: Camp | undefined, onDone: (saved: Camp) => void): CampForm {
  const { t } = useTranslation();
  const organizerName = useSession(({ user }) => user?.church ?? '');
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  const liveSchedule = useContent('schedule', camp?.id ?? '', camp !== undefined).data;
  // These two are as before any save, since one whose reply is lost may have moved both.
  const [before] = useState(camp);
  const [schedule = liveSchedule ?? [], keepSchedule] = useState<ScheduleItem[]>();

  /** A camp that only begins earlier or later has not moved. */
  const shiftFor = ({ startDate, endDate }: Values): number =>
    before && schedule.length > 0 && startDate && endDate !== before.endDate
      ? daysBetween(before.startDate, startDate)
      : 0;
  const chosenShift = (values: Values): number => (values.movesSchedule ? shiftFor(values) : 0);

  function ask(values: Values, changes: Partial<Values>): string {
    const hasNewDates =
      (changes.startDate ?? changes.endDate) && values.startDate && values.startDate <= values.endDate;
    const outside = schedule.filter(({ day }) => !isDuring(values, addDays(day, chosenShift(values)))).length;
    const registered = camp ? camp.capacity - camp.placesLeft : 0;
    const doubts = [
      hasNewDates &&
        changes.status !== 'past' &&
        hasEnded({ ...values, timeZone }, Date.now()) &&
        t('campForm.inPast'),
      hasNewDates && outside > 0 && t('campForm.itemsOutside', { count: outside }),
      changes.status === 'draft' && registered > 0 && t('campForm.draftHides', { count: registered }),
    ];
    return doubts.filter(Boolean).join(' ');
  }

  const form = useForm<Values, Camp>(
    { ...BLANK, organizerName, timeZone, ...camp, capacity: String(camp?.capacity ?? '') },
    async (values, submission) => {
      keepSchedule(schedule);
      const saved = await saveCamp(camp?.id, values, submission);
      if (chosenShift(values) !== 0) await shiftSchedule(saved.id, chosenShift(values), submission.attemptId);
      return saved;
    },
    { ask, refresh: ['camps', 'schedule'], onDone },
  );
  return { form, scheduleShift: shiftFor(form.values) };
}
