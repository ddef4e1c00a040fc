import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { http } from '@/api/http';

type Reply = { status?: number; body?: unknown; headers?: Record<string, string> } | 'offline' | 'timeout';

/** Answers the app's requests in place of the network, and returns the growing list of them. */
export function serveApi(answer: (request: InternalAxiosRequestConfig) => Reply | Promise<Reply>) {
  const requests: InternalAxiosRequestConfig[] = [];
  http.defaults.adapter = async (config) => {
    requests.push(config);
    const reply = await answer(config);
    if (reply === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (reply === 'timeout') throw new AxiosError('Timed out', AxiosError.ETIMEDOUT, config);
    const { status = 200, body, headers = { 'content-type': 'application/json' } } = reply;
    const response = { status, statusText: '', data: JSON.stringify(body), headers, config };
    if (status >= 400) throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };
  return requests;
}
