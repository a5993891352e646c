import type { Migration } from './columns';

export const tickets: Migration = async () => undefined;
