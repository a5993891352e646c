import { type AxiosError, type AxiosResponse, create, type InternalAxiosRequestConfig } from 'axios';
import { SERVER_URL } from '@/device/serverUrl';
import { dropToken, useSession } from '@/stores/session';
import type { RefusalBody } from '@/types/refusals';
import { CallFailure } from './failure';

export const http = create({ baseURL: SERVER_URL, timeout: 15_000 });

export function sessionHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

const isFromThisSession = (request: InternalAxiosRequestConfig): boolean =>
  request.headers.Authorization === sessionHeaders().Authorization;

/** Not a proxy's or a Wi-Fi portal's page, and not a late answer to someone who has signed out. */
const isUsable = (response: AxiosResponse): boolean =>
  !String(response.headers['content-type']).includes('html') && isFromThisSession(response.config);

http.interceptors.request.use((request) => {
  request.headers.set(sessionHeaders());
  return request;
});

http.interceptors.response.use(
  (response) => {
    if (!isUsable(response)) throw new CallFailure({ reason: 'no_answer' });
    return response;
  },
  async ({ response }: AxiosError<RefusalBody | undefined>) => {
    if (!response?.data?.reason || !isUsable(response)) throw new CallFailure({ reason: 'no_answer' });
    if (response.data.reason === 'no_session') await dropToken();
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
