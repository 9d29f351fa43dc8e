import { z } from 'zod';

import { ApiError, ErrorCode } from './errors';

const NETWORK_AUTHENTICATION_REQUIRED = 511;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createForeignResponseError(detail: string): ApiError {
  return new ApiError(ErrorCode.unreachable, `The response is not from the API: ${detail}`);
}

/** Only a `{code, message}` body is the server's verdict; proxies and portals answer with HTML. */
export function createResponseError(status: number, text: string): ApiError {
  const { data } = errorBodySchema.safeParse(parseJson(text));
  if (data && status >= 400) return new ApiError(data.code, data.message, status);
  if (status === 413)
    return new ApiError(ErrorCode.payloadTooLarge, 'A proxy answered 413', status);
  if (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED) {
    return new ApiError(ErrorCode.serverError, `The server answered ${status}`, status);
  }
  return createForeignResponseError(`status ${status}`);
}

/** Returns the JSON body of a successful response, and throws `ApiError` for any other. */
export function readResponse(status: number, text: string): unknown {
  if (status === 204) return null;
  const body = status >= 200 && status < 300 ? parseJson(text) : undefined;
  if (body === undefined) throw createResponseError(status, text);
  return body;
}

/** Rejects JSON from something other than the API before the app acts on it. */
export function validateResponse<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw createForeignResponseError(z.prettifyError(result.error));
  return result.data;
}
