import type { z } from 'zod';

/** `user` requires a bearer token; `subscriber` also requires an active subscription. */
export type AccessLevel = 'public' | 'user' | 'subscriber';

/** One HTTP route. The server validates with it and the app's client takes its types from it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Path parameters are written `:name`. */
  path: string;
  summary: string;
  access: AccessLevel;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON schema, or `binary` for raw bytes of any content type. */
  body?: z.ZodType | 'binary';
  /** Defaults to `DEFAULT_MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** A JSON schema, or `raw` for a handler that builds its own `Response`. Omitted means 204. */
  response?: z.ZodType | 'raw';
  /** Statuses whose body matches `response`; the first is the default. Defaults to `[200]`. */
  statuses?: readonly number[];
}

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const DEFAULT_MAX_BODY_BYTES = 1 * BYTES_PER_MEGABYTE;

export function defineEndpoint<const Definition extends Endpoint>(
  definition: Definition,
): Definition {
  return definition;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes to call the endpoint. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: E[Part] extends z.ZodType
    ? z.input<E[Part]>
    : Uint8Array<ArrayBuffer>;
};

/** What a server handler receives after validation. */
export type ParsedEndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: E[Part] extends z.ZodType
    ? z.output<E[Part]>
    : Uint8Array<ArrayBuffer>;
};

export type EndpointOutput<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : void;

export interface ApiClient {
  request<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): Promise<EndpointOutput<E>>;
}
