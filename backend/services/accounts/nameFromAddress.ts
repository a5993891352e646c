import { LIMITS } from '@/utils/limits';

/** Stands in until the user gives their name in Profile setup. */
export const nameFromAddress = (email: string): string => email.replace(/@.*/, '').slice(0, LIMITS.name);
