// RTK Query's cache of what screens read outside the poll.
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Endpoint } from '@vanward/shared';
import type { ApiError } from '../services/ApiError';
import type { AnyInput } from '../services/http';
import type { StoreParts } from './types';

export interface CachedCall {
  /** Which call it is, from `nameOf`. */
  name: string;
  input: AnyInput;
  send: (http: StoreParts['http'], input: AnyInput) => Promise<unknown>;
}

export const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;

export const queryCache = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<ApiError>(),
  tagTypes: ['call'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: build => ({
    read: build.query<unknown, CachedCall>({
      queryFn: ({ send, input }, { extra }) =>
        send((extra as StoreParts).http, input).then(
          data => ({ data }),
          (error: ApiError) => ({ error })
        ),
      providesTags: (_data, _error, { name }) => [{ type: 'call', id: name }],
    }),
  }),
});

export const refreshQueries = (endpoints: readonly Endpoint[]) =>
  queryCache.util.invalidateTags(
    endpoints.map(endpoint => ({ type: 'call', id: nameOf(endpoint) }))
  );
