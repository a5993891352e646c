import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/stores/preferences';
import type { Namesake } from '@/types/registrations';
import type { Arrivals, Journey, RosterEntry, RosterFilter } from '@/types/roster';
import { clockInZone, dayInZone, formatDay, formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';

const PLACES = ['awaited', 'onTheWay', 'onSite', 'away', 'gone'] as const;

export interface RosterWords {
  name(person: { personName: string }): string;
  group(group: string): string;
  age(entry: RosterEntry): string;
  person(entry: RosterEntry): string;
  namesake(namesake: Namesake): string;
  /** Where they are. Empty for someone on hold of whom there is no more to say. */
  place(entry: RosterEntry): string;
  /** What the desk must know of them, a line each. */
  remarks(entry: RosterEntry): string;
  journey(ride: Journey): string;
  arrived(counts: Arrivals): string;
  /** Empty until someone is on the way or has left, since "5 of 9 arrived" says it all till then. */
  whereabouts(counts: Arrivals): string;
  filter(filter: RosterFilter): string;
}

/** How the desk's rows, sheets and printed lists put things. */
export function useRosterWords(timeZone: string): RosterWords {
  const { t } = useTranslation();
  const language = useLanguage();

  const when = (instant: string): string =>
    dayInZone(instant, timeZone) === dayInZone(new Date(), timeZone)
      ? clockInZone(instant, timeZone)
      : formatMoment(instant, timeZone, language);
  const household = (name: string): string => name && t('roster.household', { name });
  const age = ({ age: count, isChild }: RosterEntry): string =>
    count === null ? t(isChild ? 'desk.kinds.child' : 'desk.kinds.adult') : t('common.age', { count });

  return {
    name: ({ personName }) => personName || t('common.deletedPerson'),
    group: (group) => group || t('roster.traits.noGroup'),
    age,
    person: (entry) =>
      joinDetails(
        (entry.isChild || entry.age !== null) && age(entry),
        household(entry.householdName),
        entry.group,
      ),
    namesake: ({ birthDate, householdName, householdPhone, group, status }) =>
      joinDetails(
        birthDate && formatDay(birthDate, language),
        household(householdName),
        householdPhone,
        group,
        t(`roster.statuses.${status}`),
      ),
    place({ status, presence, checkedInAt, leftAt, ride, didNotBoard }) {
      if (status === 'cancelled') return t('roster.statuses.cancelled');
      if (presence === 'onSite')
        return joinDetails(t('roster.statuses.onSite'), checkedInAt && when(checkedInAt));
      if (presence !== 'expected')
        return joinDetails(t(`roster.statuses.${presence}`), leftAt && when(leftAt));
      if (ride) return t('roster.filters.onTheWay');
      if (didNotBoard) return t('roster.statuses.didNotBoard');
      return status === 'pending' ? '' : t('roster.statuses.confirmed');
    },
    remarks({ notes, status, holdReason: reason, organizerOnly }) {
      const held = status === 'pending' && reason && t('roster.holdReason', { reason });
      const letIn = status === 'checkedIn' && reason !== null && joinDetails(t('roster.letIn'), reason);
      return [notes, held, letIn, organizerOnly && t('roster.organizerOnly')].filter(Boolean).join('\n');
    },
    journey: ({ town, boardedAt, driverName, driverPhone, isDriver }) =>
      joinDetails(
        t('travel.routes.toCamp', { town }),
        t(isDriver ? 'roster.driving' : 'roster.aboard', { time: when(boardedAt) }),
        !isDriver && t('travel.driver', { name: driverName || t('common.deletedPerson') }),
        driverPhone,
      ),
    arrived: ({ arrived, expected }) => t('roster.arrived', { arrived, expected }),
    whereabouts: (counts) =>
      counts.onTheWay + counts.away + counts.gone === 0
        ? ''
        : joinDetails(
            ...PLACES.map(
              (place) => counts[place] > 0 && t(`roster.counts.${place}`, { total: counts[place] }),
            ),
          ),
    filter: ({ q, status, group, only = [] }) =>
      joinDetails(
        q,
        status && t(`roster.filters.${status}`),
        group,
        ...only.map((trait) => t(`roster.traits.${trait}`)),
      ),
  };
}
