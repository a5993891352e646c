import type { Settings } from '../../config/settings';
import type { Reader } from '../../context';
import { findRole } from '../../models/access';
import { brokenRule, found } from '../../refusal';
import { accountExists, findAccounts, isCreator } from '../accounts/directory';
import type { Link } from './links';

/** An organizer for those in their care, a creator for anyone but creators, the command line for anyone. */
export async function mayReset(
  reader: Reader,
  settings: Settings,
  issuerId: string | null,
  userId: string,
): Promise<boolean> {
  if (issuerId === null) return accountExists(reader, userId);
  const [account] = await findAccounts(reader, settings, issuerId, { id: userId });
  return account?.canCreateCamps === false;
}

async function mayIssue(reader: Reader, settings: Settings, link: Link): Promise<boolean> {
  const { kind, issuedBy } = link;
  if (kind === 'reset') return mayReset(reader, settings, issuedBy, found(link.subject));
  if (issuedBy === null) return true;
  if (kind === 'creator') return isCreator(reader, settings, issuedBy);
  return (await findRole(reader.db, found(link.campId), issuedBy)) === 'organizer';
}

/** A link grants nothing that whoever issued it could not grant now. */
export async function checkIssuerStillMay(reader: Reader, settings: Settings, link: Link): Promise<void> {
  if (!(await mayIssue(reader, settings, link))) throw brokenRule('link_withdrawn');
}
