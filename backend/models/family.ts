import type { FamilyMember } from '@/types/accounts';
import { rowsOf } from './rows';
import type { Db } from './tables';

export const familyMembers = rowsOf('familyMembers');

export const listFamily = (db: Db, ownerId: string): Promise<FamilyMember[]> =>
  db
    .selectFrom('familyMembers')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('birthDate')
    .orderBy('id')
    .execute();

export const findFamilyMember = (db: Db, ownerId: string, id: string): Promise<FamilyMember | undefined> =>
  db
    .selectFrom('familyMembers')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
