import Joi from 'joi';
import { APP_RETURN_URI, type CodeGrant, type IdToken, type ProviderConfig } from '@/types/accounts';
import { found } from '../refusal';
import type { Call } from './call';
import * as field from './fields';
import { inputReader } from './input';

const readGrant = inputReader(
  Joi.object<CodeGrant>({
    code: field.text(8000).required(),
    verifier: field.text(128).required(),
    redirectUri: field.text(2000).required(),
  }),
);

export const config = async ({ backend }: Call): Promise<ProviderConfig> =>
  found(backend.identity.outside).config();

export const exchange = async ({ backend, request }: Call): Promise<IdToken> => ({
  idToken: await found(backend.identity.outside).exchange(readGrant(request.body)),
});

/** A client with a secret may only have web addresses to return to, so the phone app comes back through here. */
export async function returnToApp({ backend, request, response }: Call): Promise<void> {
  found(backend.identity.outside);
  response.redirect(APP_RETURN_URI + new URL(request.url, backend.publicUrl()).search);
}
