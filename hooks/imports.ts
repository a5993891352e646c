import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { fetchImports, sendList } from '@/api/imports';
import { saveCapacity } from '@/api/roster';
import type { PickedFile } from '@/device/pickers';
import { asTextFile } from '@/device/textFile';
import type { Camp } from '@/types/camps';
import type { ImportChoices, ImportedPerson, ImportReport, RosterImport } from '@/types/imports';
import { listQuery, type Loadable } from './lists';
import { type Form, useForm } from './useForm';

/** A picked file, or pasted cells. */
export type ListSource = PickedFile | string;

export const useImports = (campId: string): Loadable<RosterImport[]> =>
  useQuery(listQuery(['gate', campId, 'imports'], () => fetchImports(campId)));

export interface ListImport {
  preview: Loadable<ImportReport>;
  /** The preview on show is not yet that of the choices. */
  isReading: boolean;
  choices: ImportChoices;
  choose(choices: ImportChoices): void;
  newcomers: ImportedPerson[];
  /** Set when the camp is too small for them. */
  neededCapacity: number | undefined;
  /** `childRows` is null until the organizer has said. */
  form: Form<{ childRows: number[] | null }>;
}

export function useListImport(camp: Camp, source: ListSource, onDone: (added: number) => void): ListImport {
  const [choices, setChoices] = useState<ImportChoices>({});
  const send = (fields: Parameters<typeof sendList>[2]): Promise<ImportReport> =>
    typeof source === 'string'
      ? asTextFile(source, (file) => sendList(camp.id, file, fields))
      : sendList(camp.id, source, fields);
  const preview = useQuery({
    queryKey: ['importPreview', useId(), choices],
    queryFn: () => send({ ...choices, preview: true }),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });

  const newIn = (report?: ImportReport): ImportedPerson[] =>
    report?.people.filter(({ outcome }) => outcome === 'new') ?? [];
  const newcomers = newIn(preview.data);
  // As the preview saw it: after a lost reply the places are taken by these very people.
  const [taken] = useState(camp.capacity - camp.placesLeft);
  const neededCapacity = taken + newcomers.length > camp.capacity ? taken + newcomers.length : undefined;
  const form = useForm(
    { childRows: null as number[] | null },
    async ({ childRows }, { attemptId }) => {
      if (neededCapacity) await saveCapacity(camp.id, neededCapacity);
      return send({ ...choices, childRows: childRows ?? [], attemptId });
    },
    { refresh: ['gate', 'camps'], onDone: (report) => onDone(newIn(report).length) },
  );

  return {
    preview,
    isReading: preview.isPlaceholderData,
    choices,
    choose: (changes) => setChoices({ ...choices, ...changes }),
    newcomers,
    neededCapacity,
    form,
  };
}
