import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { t } from 'i18next';
import { ApiError, type ErrorBody } from '../utils/ApiError';
import { recheckConnection } from './connection';
import { noteServerTime } from './serverClock';
import { serverUrl } from './serverUrl';
import { currentSession, dropSession } from './session';

export interface CallOptions extends Pick<AxiosRequestConfig, 'params' | 'signal' | 'timeout' | 'headers' | 'onUploadProgress'> {
  idempotencyKey?: string;
  /** Another token than the present session's. */
  token?: string;
}

const http = axios.create({ baseURL: serverUrl, timeout: 20_000, paramsSerializer: { indexes: null } });

async function call<Reply>(method: string, url: string, data: unknown, callOptions: CallOptions = {}): Promise<Reply> {
  const { idempotencyKey, token = currentSession()?.token, ...options } = callOptions;
  if (method !== 'get' && !onlineManager.isOnline()) {
    recheckConnection();
    throw new ApiError(null, { code: 'offline', message: t('errors.offline') });
  }

  const headers = {
    Authorization: token && `Bearer ${token}`,
    'Idempotency-Key': idempotencyKey,
    // Left alone, axios calls an empty body a form.
    ...(data === undefined && { 'Content-Type': false }),
    ...options.headers,
  };
  try {
    const reply = await http.request<Reply>({ ...options, method, url, data, headers });
    noteServerTime(reply.headers.date);
    return reply.data;
  } catch (error) {
    if (!isAxiosError<{ error?: ErrorBody }>(error) || options.signal?.aborted) throw error;
    const refusal = error.response?.data?.error;
    // A proxy's error page says as little about what happened as silence does.
    if (!error.response || !refusal) {
      recheckConnection();
      throw new ApiError(null, { code: 'no_reply', message: t('errors.noReply') });
    }
    // A late answer to an earlier session must not end the present one.
    if (error.response.status === 401 && token && token === currentSession()?.token) await dropSession({ expired: true });
    throw new ApiError(error.response.status, refusal);
  }
}

/** Each call gives the reply's body, or throws an `ApiError`. An array in `params` repeats its name. */
export const api = {
  get: <Reply>(path: string, options?: CallOptions): Promise<Reply> => call('get', path, undefined, options),
  post: <Reply>(path: string, body?: unknown, options?: CallOptions): Promise<Reply> => call('post', path, body, options),
  put: <Reply = void>(path: string, body?: unknown, options?: CallOptions): Promise<Reply> => call('put', path, body, options),
  patch: <Reply>(path: string, body: unknown, options?: CallOptions): Promise<Reply> => call('patch', path, body, options),
  delete: <Reply = void>(path: string, options?: CallOptions): Promise<Reply> => call('delete', path, undefined, options),
};
