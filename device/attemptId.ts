import { getRandomValues } from 'expo-crypto';

/** Names one try at a change, so that a repeat counts once. Not randomUUID, which plain HTTP pages lack. */
export const newAttemptId = (): string => getRandomValues(new Uint32Array(4)).join('-');
