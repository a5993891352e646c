import type { Migration } from './columns';

export const attempts: Migration = async () => undefined;
