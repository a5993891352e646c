import { accountSteps } from './accounts';
import { choices } from './choices';
import { deskSteps } from './desk';
import { gateSteps } from './gate';
import { registrationSteps } from './registrations';
import { travelSteps } from './travel';

const STEPS = { ...accountSteps, ...registrationSteps, ...deskSteps, ...gateSteps, ...travelSteps };

export const STEP_KINDS = Object.keys(STEPS);

/** `isAlone` is false while another step races this one, when no answer can be foretold. */
export const takeStep = (world, state, { kind, dice }, isAlone) =>
  STEPS[kind]({ ...choices(world, state, dice), isAlone });
