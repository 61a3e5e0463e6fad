import type { AxiosInstance } from 'axios';
import { SECOND, type Clock } from '@/features/time';
import { Failure } from './failures';

export interface Host {
  url: string;
  /** Sent with every request. A phone and a browser may send different ones. */
  headers?: Record<string, string>;
}

export interface HttpRequest {
  path: string;
  headers?: Record<string, string>;
  /** Its presence makes the request a POST. */
  body?: string;
  timeout?: number;
}

export interface HttpReply {
  status: number;
  text: string;
  header(lowerCaseName: string): string | null;
}

export type Send = (request: HttpRequest) => Promise<HttpReply>;

/** Sends requests to one host. Every status is a reply; only getting none throws. */
export function connect(host: Host, http: AxiosInstance, clock: Clock): Send {
  return async ({ path, headers, body, timeout = 30 * SECOND }) => {
    const deadline = new AbortController();
    const cancelDeadline = clock.after(timeout, () => deadline.abort());
    try {
      const response = await http.request<string | undefined>({
        url: host.url + path,
        method: body === undefined ? 'GET' : 'POST',
        headers: { ...host.headers, ...headers },
        data: body,
        responseType: 'text',
        validateStatus: null,
        signal: deadline.signal,
      });
      return {
        status: response.status,
        text: response.data ?? '',
        header: (name) => response.headers[name]?.toString() ?? null,
      };
    } catch {
      // axios's error holds the request and so its token: it goes no further.
      throw new Failure('unreachable');
    } finally {
      cancelDeadline();
    }
  };
}

export function numberHeader(reply: HttpReply, name: string): number | null {
  const value = parseFloat(reply.header(name) ?? '');
  return Number.isNaN(value) ? null : value;
}
