import { type AxiosError, type AxiosRequestConfig, type AxiosResponse, create, type Method } from 'axios';
import { SERVER_URL } from '@/device/serverUrl';
import type { RefusalBody } from '@/types/refusals';
import { gateToken, heedRefusal, isStillHeld, sessionToken } from './credentials';
import { CallFailure } from './failure';

export const http = create({ baseURL: SERVER_URL, timeout: 15_000 });

const BEARER = 'Bearer ';

export function sessionHeaders(): Record<string, string> {
  const token = sessionToken();
  return token ? { Authorization: BEARER + token } : {};
}

const tokenSentFor = ({ config }: AxiosResponse): string | undefined =>
  String(config.headers.Authorization || '').slice(BEARER.length) || undefined;

/** Not a proxy's or a Wi-Fi portal's page, and not a late answer to someone who has signed out. */
const isUsable = (response: AxiosResponse): boolean =>
  !String(response.headers['content-type']).includes('html') && isStillHeld(tokenSentFor(response));

http.interceptors.request.use(
  (request) => {
    request.headers.set(sessionHeaders(), false);
    return request;
  },
  undefined,
  // So a scan is already on its way while a slow phone draws that it is waiting.
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    if (!isUsable(response)) throw new CallFailure({ reason: 'no_answer' });
    return response;
  },
  async ({ response }: AxiosError<RefusalBody | undefined>) => {
    if (!response?.data?.reason || !isUsable(response)) throw new CallFailure({ reason: 'no_answer' });
    await heedRefusal(tokenSentFor(response), response.data.reason);
    throw new CallFailure(response.data);
  },
);

export const get = async <Answer>(path: string, params?: object): Promise<Answer> =>
  (await http.get<Answer>(path, { params })).data;

const sender =
  (method: 'post' | 'put' | 'patch' | 'delete') =>
  async <Answer>(url: string, data?: object): Promise<Answer> =>
    (await http.request<Answer>({ method, url, data })).data;

export const post = sender('post');
export const put = sender('put');
export const patch = sender('patch');
export const remove = sender('delete');

/** A call that a gate pass may make as well as an account. */
export async function callAtGate<Answer>(
  method: Method,
  url: string,
  options?: AxiosRequestConfig,
): Promise<Answer> {
  const token = gateToken();
  if (!token) throw new CallFailure({ reason: 'no_session' });
  return (await http.request<Answer>({ ...options, method, url, headers: { Authorization: BEARER + token } }))
    .data;
}
