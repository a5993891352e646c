import type { Migration } from './columns';

export const signIn: Migration = async () => undefined;
