import type { Migration } from './columns';

export const moves: Migration = async () => undefined;
