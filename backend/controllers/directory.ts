import type { Account } from '@/types/accounts';
import type { Page } from '@/types/lists';
import { accountExists, getAccounts, removeAccount } from '../services/accounts/directory';
import type { Call, UserCall } from './call';
import { readCursor, readSearch } from './listQueries';

export const list = async ({ backend, request, userId }: UserCall): Promise<Page<Account>> =>
  getAccounts(backend, userId, readSearch(request.query).q, readCursor(request.query).cursor);

export const remove = ({ backend, userId, id }: UserCall): Promise<void> =>
  backend.write((work) => removeAccount(work, backend.settings, userId, id));

/** A device whose session has ended asks this, to learn whether to keep what it stored for that account. */
export const exists = async ({ backend, id }: Call): Promise<{ exists: boolean }> => ({
  exists: await accountExists(backend, id),
});
