import type Joi from 'joi';
import type { InputRefusal, Problem } from '@/types/refusals';
import { LIMITS } from '@/utils/limits';
import { badInput, Refusal } from '../refusal';

const REASONS: Record<string, InputRefusal> = {
  'any.required': 'required',
  'string.empty': 'required',
  'string.max': 'too_long',
  'string.email': 'invalid_email',
  'array.max': 'too_many',
  'array.unique': 'repeated',
  'array.min': 'too_few',
  'number.base': 'invalid_number',
  'number.integer': 'invalid_number',
  'number.min': 'too_small',
  'number.max': 'too_big',
};
const MAX_PROBLEMS = 20;

/** For a custom rule: refuses the value with one of the API's reasons. */
export const refuseAs = (helpers: Joi.CustomHelpers, reason: InputRefusal, limit?: number): Joi.ErrorReport =>
  helpers.error('any.invalid', { reason, limit });

export const toProblem = ({ type, path, context }: Joi.ValidationErrorItem): Problem => ({
  reason: (context?.reason as InputRefusal | undefined) ?? REASONS[type] ?? 'invalid_value',
  field: path.join('.') || 'body',
  limit: context?.limit as number | undefined,
});

/** Makes a function that cleans a body or query, or throws a 400 that names every field at fault. */
export function inputReader<Input>(schema: Joi.ObjectSchema<Input>): (input: unknown) => Input {
  const ready = schema.prefs({
    abortEarly: false,
    stripUnknown: { objects: true },
    errors: { render: false },
  });
  return (input) => {
    // Checking a huge list item by item would hold up the gate.
    const [longList] =
      Object.entries(input ?? {}).find(
        ([, value]) => Array.isArray(value) && value.length > LIMITS.listItems,
      ) ?? [];
    if (longList) throw badInput('too_many', longList, LIMITS.listItems);
    const checked = ready.validate(input ?? {});
    if (!checked.error) return checked.value;
    const [first, ...others] = checked.error.details.slice(0, MAX_PROBLEMS).map(toProblem);
    throw new Refusal(400, { reason: 'invalid_value', ...first, ...(others.length > 0 && { others }) });
  };
}

/** The same for a PATCH, where every field may be left out. */
export const patchReader = <Input>(schema: Joi.ObjectSchema<Input>): ((input: unknown) => Partial<Input>) =>
  inputReader(
    schema
      .fork(Object.keys(schema.describe().keys as object), (field) => field.optional())
      .prefs({ noDefaults: true }),
  );
