import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallFailure } from '@/api/failure';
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
}

export interface Form<Values> extends FormStatus {
  values: Values;
  change(changes: Partial<Values>): void;
  /** `sentAs` is the name that the server knows the field by, where that differs. */
  field<Name extends keyof Values & string>(name: Name, sentAs?: string): FieldState<Values[Name]>;
}

/** The server holds each field's rules. A form keeps what was typed and marks the fields that it refuses. */
export function useForm<Values extends object, Result>(
  initial: Values,
  save: (values: Values) => Promise<Result>,
  options?: ActionOptions<Result>,
): Form<Values> {
  const { t } = useTranslation();
  const [pristine] = useState(initial);
  const [values, setValues] = useState(initial);
  const { run, isBusy, error } = useAction(save, options);
  const failureText = useFailureText();
  const problems = error instanceof CallFailure ? [error.body, ...(error.body.others ?? [])] : [];
  const change = (changes: Partial<Values>): void => setValues((before) => ({ ...before, ...changes }));

  return {
    values,
    change,
    field(name, sentAs = name) {
      const problem = problems.find(({ field }) => `${field}.`.startsWith(`${sentAs}.`));
      return {
        value: values[name],
        onChange: (value) => setValues((before) => ({ ...before, [name]: value })),
        error: problem && failureText(new CallFailure(problem)),
      };
    },
    submit: () => run(values),
    isBusy,
    isDirty: !isBusy && JSON.stringify(values) !== JSON.stringify(pristine),
    error: problems[0]?.field ? t('common.checkFields') : error ? failureText(error) : undefined,
  };
}
