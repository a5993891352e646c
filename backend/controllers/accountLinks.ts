import Joi from 'joi';
import type { User } from '@/types/accounts';
import type { LinkPreview, SharedLink } from '@/types/links';
import { getUser } from '../services/accounts/profile';
import { getJoinLink, inviteCreator, issueResetLink, previewLink } from '../services/links/accountLinks';
import { joinByCode } from '../services/links/invitations';
import type { Call, UserCall } from './call';
import { inputReader } from './input';
import { linkCode } from './linkCode';

const readCode = inputReader(Joi.object<{ code: string }>({ code: linkCode.required() }));

export const preview = async ({ backend, request }: Call): Promise<LinkPreview> =>
  previewLink(backend, readCode(request.body).code);

export async function accept({ backend, request, userId }: UserCall): Promise<User> {
  await joinByCode(backend, userId, readCode(request.body).code);
  return getUser(backend, userId);
}

export const showJoinLink = ({ backend }: UserCall): Promise<SharedLink> => getJoinLink(backend);

export const replaceJoinLink = ({ backend }: UserCall): Promise<SharedLink> =>
  getJoinLink(backend, { isReplacing: true });

export const createCreatorLink = ({ backend, userId }: UserCall): Promise<SharedLink> =>
  inviteCreator(backend, userId);

export const createResetLink = ({ backend, userId, id }: UserCall): Promise<SharedLink> =>
  issueResetLink(backend, userId, id);
