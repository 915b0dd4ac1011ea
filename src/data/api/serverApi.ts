import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { AppContext } from '../context';
import { toAppError, type AppError } from '../errors';
import { selectToken } from '../session/sessionSlice';
import type { HttpRequest } from './http';
import { sendSessionRequest } from './sendSessionRequest';

const baseQuery: BaseQueryFn<HttpRequest, unknown, AppError> = async (request, api) => {
  const context = api.extra as AppContext;
  const token = selectToken(context.getState());
  try {
    return { data: await sendSessionRequest(context, request, { token, signal: api.signal }) };
  } catch (error) {
    return { error: toAppError(error) };
  }
};

/** The server's endpoints are injected by ./generated, which exports the result as `generatedApi`. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery,
  catchSchemaFailure: (): AppError => ({ code: 'invalid_response' }),
  endpoints: () => ({}),
});
