import type { Migration } from './columns';

export const rideNotices: Migration = async () => undefined;
