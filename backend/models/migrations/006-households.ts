import type { Migration } from './columns';

export const households: Migration = async () => undefined;
