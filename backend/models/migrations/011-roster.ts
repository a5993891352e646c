import type { Migration } from './columns';

export const roster: Migration = async () => undefined;
