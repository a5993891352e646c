import type { FamilyMember } from '@/types/accounts';
import type { Db } from './tables';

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

export async function insertFamilyMember(db: Db, member: FamilyMember): Promise<void> {
  await db.insertInto('familyMembers').values(member).execute();
}

export async function updateFamilyMember(db: Db, { id, ...member }: FamilyMember): Promise<void> {
  await db.updateTable('familyMembers').set(member).where('id', '=', id).execute();
}

export async function deleteFamilyMember(db: Db, id: string): Promise<void> {
  await db.deleteFrom('familyMembers').where('id', '=', id).execute();
}
