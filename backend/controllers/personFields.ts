import Joi from 'joi';
import { LIMITS } from '@/utils/limits';
import * as field from './fields';

/** Blank reads as null, so that a form can clear the field. */
const orNull = (schema: Joi.Schema): Joi.Schema =>
  Joi.alternatives().conditional(Joi.string().trim().valid('', null).required(), {
    then: Joi.any().custom(() => null),
    otherwise: schema,
  });

/** What the desk enters or corrects about a person. */
export const personFields = {
  name: field.text(LIMITS.name),
  birthDate: orNull(field.day),
  isChild: Joi.boolean(),
  group: field.optionalText(LIMITS.title),
  phone: orNull(field.phone),
  notes: field.optionalText(LIMITS.notes),
};
