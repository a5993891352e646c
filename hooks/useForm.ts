import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallFailure } from '@/api/failure';
import type { Submission } from '@/api/saveRecord';
import { type ActionOptions, useAction } from './useAction';
import { useFailureText } from './useFailureText';

export interface FieldState<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface FormStatus {
  submit(): void;
  isBusy: boolean;
  /** Something was typed that is neither saved nor being saved. */
  isDirty: boolean;
  error: string | undefined;
  /** Set while the form asks whether its values are meant. */
  question?: { text: string; onYes(): void; onNo(): void };
}

export interface Form<Values> extends FormStatus {
  values: Values;
  /** Why the last try failed, for a form that offers a way out. */
  failure: Error | null;
  change(changes: Partial<Values>): void;
  /** `sentAs` is the name that the server knows the field by, where that differs. */
  field<Name extends keyof Values & string>(name: Name, sentAs?: string): FieldState<Values[Name]>;
}

export interface FormOptions<Values, Result> extends ActionOptions<Result> {
  /** A question to put before saving values that are allowed but unlikely. */
  ask?(values: Values, changes: Partial<Values>): string | false | undefined;
}

export type Save<Values, Result> = (values: Values, submission: Submission<Values>) => Promise<Result>;

const differences = <Values extends object>(changes: Partial<Values>, from: Values): [string, unknown][] =>
  Object.entries(changes).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(from[name as keyof Values]),
  );

/**
 * A form holds only what the user changed, so its other fields follow `initial` as the record changes elsewhere.
 * The server holds each field's rules. A field that it refuses is marked until it is changed.
 */
export function useForm<Values extends object, Result>(
  initial: Values,
  save: Save<Values, Result>,
  { ask, ...options }: FormOptions<Values, Result> = {},
): Form<Values> {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const [changes, setChanges] = useState<Partial<Values>>({});
  const [corrected, setCorrected] = useState<string[]>([]);
  const [asked, setAsked] = useState<string>();
  const values = { ...initial, ...changes };
  const { run, isBusy, error } = useAction(
    (sent: { values: Values; changes: Partial<Values> }, attemptId) =>
      save(sent.values, { changes: sent.changes, attemptId }),
    options,
  );
  const problems = error instanceof CallFailure ? [error.body, ...(error.body.others ?? [])] : [];

  function change(given: Partial<Values>, names: string[] = Object.keys(given)): void {
    setChanges((before) => ({
      ...before,
      ...Object.fromEntries(differences(given, { ...initial, ...before })),
    }));
    setCorrected((before) => [...new Set([...before, ...names])]);
    setAsked(undefined);
  }

  function send(): void {
    setAsked(undefined);
    setCorrected([]);
    run({ values, changes });
  }

  function summary(): string | undefined {
    if (problems[0]?.field) return corrected.length === 0 ? t('common.checkFields') : undefined;
    return error ? failureText(error) : undefined;
  }

  return {
    values,
    change: (given) => change(given),
    field(name, sentAs = name) {
      const isCorrected = corrected.includes(name) || corrected.includes(sentAs);
      const problem = problems.find(({ field }) => !isCorrected && `${field}.`.startsWith(`${sentAs}.`));
      return {
        value: values[name],
        onChange: (value) => change({ [name]: value } as object, [sentAs]),
        error: problem && failureText(new CallFailure(problem)),
      };
    },
    submit() {
      const doubt = ask?.(values, changes);
      if (doubt) setAsked(doubt);
      else send();
    },
    question: asked === undefined ? undefined : { text: asked, onYes: send, onNo: () => setAsked(undefined) },
    isBusy,
    isDirty: !isBusy && differences(changes, initial).length > 0,
    failure: error,
    error: summary(),
  };
}
