import type { AppContext } from '../context';
import { DataError, hasErrorCode } from '../errors';
import { endRejectedSession } from '../session/session';
import { sendRequest, type HttpRequest, type RequestOptions } from './http';

/** `sendRequest` that also ends the session when the server rejects `options.token`. */
export async function sendSessionRequest(
  context: AppContext,
  request: HttpRequest,
  options: RequestOptions,
): Promise<unknown> {
  try {
    return await sendRequest(context.gateways.network, request, options);
  } catch (error) {
    if (options.token && error instanceof DataError && isSessionRejection(error)) {
      endRejectedSession(context, options.token, error.code === 'account_deleted');
    }
    throw error;
  }
}

export function isSessionRejection(error: unknown): boolean {
  return hasErrorCode(error, 'unauthorized', 'account_deleted');
}
