import { useRef, useState } from 'react';
import { CallFailure, failedWith } from '@/api/failure';
import { addHousehold, addToHousehold, previewPeople } from '@/api/registrations';
import { saveCapacity } from '@/api/roster';
import type { Camp } from '@/types/camps';
import type { EnrolledHousehold, Namesake, NewPerson } from '@/types/registrations';
import type { RosterFilter } from '@/types/roster';
import { DESK_TOPICS } from './roster';
import { type FieldState, type Form, useForm } from './useForm';

/** A person as a form holds them. `kind` is `child`, `adult`, or empty until one is chosen. */
export type PersonDraft = Record<'name' | 'kind' | 'birthDate' | 'group' | 'phone' | 'notes', string>;

interface Values {
  name: string;
  phone: string;
  people: (PersonDraft & { key: number })[];
}

interface Wish {
  checkIn?: boolean;
  /** The capacity to set first. */
  capacity?: number;
}

export interface PeopleForm extends Form<Values> {
  personField(index: number, name: keyof PersonDraft): FieldState<string>;
  addPerson(): void;
  removePerson(index: number): void;
  /** Without `checkIn`, the choice of the try before holds. */
  send(wish?: Wish): void;
  /** Those who may be the same people. Nothing was saved, and sending again saves all the same. */
  duplicates: Namesake[];
  /** Set while the camp is too full for these people. */
  capacityNeeded: number | undefined;
}

interface Options {
  householdId?: string;
  /** What the roster shows, from which the first name and group are taken. */
  filter: RosterFilter;
  onAdded(household: EnrolledHousehold): void;
}

const BLANK: PersonDraft = { name: '', kind: '', birthDate: '', group: '', phone: '', notes: '' };

function toNewPerson({ name, kind, birthDate, group, phone, notes }: PersonDraft, index: number): NewPerson {
  // A child who is taken for an adult could leave alone, so there is no default.
  if (name.trim() && !kind && !birthDate)
    throw new CallFailure({ reason: 'required', field: `people.${index}.kind` });
  return {
    name,
    isChild: kind === 'child',
    birthDate: birthDate || null,
    group: group || undefined,
    phone: phone || null,
    notes,
  };
}

export function useAddPeople(camp: Camp, { householdId, filter, onAdded }: Options): PeopleForm {
  const [initial] = useState<Values>(() => {
    const { q = '', group = '' } = filter;
    return { name: '', phone: '', people: [{ ...BLANK, key: 0, group, name: /\d/.test(q) ? '' : q }] };
  });
  const [checked, setChecked] = useState<{ people: Values['people']; duplicates: Namesake[] }>();
  const wish = useRef<Wish>({});

  async function save(values: Values, attemptId: string): Promise<EnrolledHousehold | undefined> {
    const { checkIn, capacity } = wish.current;
    const people = values.people.map(toNewPerson);
    // Once only, or after a lost reply they would show as their own duplicates.
    if (checked?.people !== values.people) {
      const namesakes = (await previewPeople(camp.id, people)).duplicates.flat();
      const duplicates = namesakes.filter(({ status }) => status !== 'cancelled');
      setChecked({ people: values.people, duplicates });
      if (duplicates.length > 0) return undefined;
    }
    if (capacity) await saveCapacity(camp.id, capacity);
    if (householdId) return addToHousehold(householdId, { people, checkIn }, attemptId);
    const contact = { name: values.name.trim() || undefined, phone: values.phone || null };
    return addHousehold(camp.id, { ...contact, people, checkIn }, attemptId);
  }

  const form = useForm(initial, (values, { attemptId }) => save(values, attemptId), {
    refresh: DESK_TOPICS,
    onDone: (household) => household && onAdded(household),
  });
  const { people } = form.values;
  const lacking = people.length - camp.placesLeft;

  return {
    ...form,
    personField(index, name) {
      const { onChange, error } = form.field('people', `people.${index}.${name}`);
      return {
        value: people[index]?.[name] ?? '',
        onChange: (text) =>
          onChange(people.map((person, at) => (at === index ? { ...person, [name]: text } : person))),
        error,
      };
    },
    addPerson() {
      const { key = 0, group = '' } = people.at(-1) ?? {};
      form.change({ people: [...people, { ...BLANK, group, key: key + 1 }] });
    },
    removePerson: (index) => form.change({ people: people.filter((_person, at) => at !== index) }),
    send(given) {
      if (form.isBusy) return;
      wish.current = { checkIn: wish.current.checkIn, ...given };
      form.submit();
    },
    duplicates: checked?.people === people ? checked.duplicates : [],
    capacityNeeded:
      failedWith(form.failure, 'camp_full') && lacking > 0 ? camp.capacity + lacking : undefined,
  };
}
