import Joi from 'joi';
import type { List } from '@/types/lists';
import type { RideNotice } from '@/types/travel';
import { wholeList } from '../services/shared/lists';
import { getNotices, markSeen } from '../services/travel/notices';
import type { UserCall } from './call';
import * as field from './fields';
import { inputReader } from './input';

const readSeen = inputReader(
  Joi.object<{ ids: string[] }>({ ids: Joi.array().items(field.id).min(1).required() }),
);

export const list = async ({ backend, userId }: UserCall): Promise<List<RideNotice>> =>
  wholeList(backend, await getNotices(backend, userId));

export function seen({ backend, request, userId }: UserCall): Promise<void> {
  const { ids } = readSeen(request.body);
  return backend.write((work) => markSeen(work, userId, ids));
}
