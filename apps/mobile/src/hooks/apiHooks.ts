import type { Page, RouteContract, RouteInput, RouteResponse } from '@pertinho/shared';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseMutationOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import type { ApiError } from '../api/apiError';
import { invalidateRoutes } from '../api/queryClient';
import { useAppClient } from './AppClientContext';

type QueryOptions<Data> = Omit<UseQueryOptions<Data, ApiError>, 'queryKey' | 'queryFn'>;

export function useApiQuery<Route extends RouteContract>(
  route: Route,
  input?: RouteInput<Route>,
  options?: QueryOptions<RouteResponse<Route>>,
) {
  const { callRoute, queryClient } = useAppClient();
  return useQuery<RouteResponse<Route>, ApiError>(
    { ...options, queryKey: [route.path, input], queryFn: () => callRoute(route, input) },
    queryClient,
  );
}

type ListContract = RouteContract & { response: z.ZodType<Page<unknown>> };
type ListPage<Route extends ListContract> = z.output<Route['response']>;

/** Reads a cursor-paginated route. `firstPage` has the counts that some routes add to a page. */
export function useApiList<Route extends ListContract>(
  route: Route,
  input?: RouteInput<Route> & { query?: object },
  options?: { enabled?: boolean; refetchInterval?: number },
) {
  const { callRoute, queryClient } = useAppClient();
  type Data = ListPage<Route>;
  const query = useInfiniteQuery<Data, ApiError, InfiniteData<Data>, QueryKey, string | undefined>(
    {
      ...options,
      queryKey: [route.path, input, 'list'],
      queryFn: ({ pageParam: cursor }) => {
        const pageInput = { ...input, query: { ...input?.query, cursor } };
        return callRoute(route, pageInput as RouteInput<Route>) as Promise<Data>;
      },
      initialPageParam: undefined,
      getNextPageParam: (page) => page.nextCursor,
    },
    queryClient,
  );
  const pages = query.data?.pages;
  const items: Data['items'] = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { ...query, items, firstPage: pages?.[0], loadNextPage };
}

interface ActionOptions<Data, Input> extends Pick<
  UseMutationOptions<Data, ApiError, Input>,
  'onSuccess' | 'onError' | 'onSettled'
> {
  /** The routes whose queries are reloaded after a success. */
  invalidates?: readonly RouteContract[];
}

/** Tracks the progress and the error of an action, such as `client.goOnline`. */
export function useAction<Data, Input = void>(
  runAction: (input: Input) => Promise<Data>,
  { invalidates = [], ...options }: ActionOptions<Data, Input> = {},
) {
  const { queryClient } = useAppClient();
  return useMutation<Data, ApiError, Input>(
    {
      ...options,
      mutationFn: async (input) => {
        const data = await runAction(input);
        invalidateRoutes(queryClient, invalidates);
        return data;
      },
    },
    queryClient,
  );
}

export function useApiMutation<Route extends RouteContract>(
  route: Route,
  options?: ActionOptions<RouteResponse<Route>, RouteInput<Route>>,
) {
  const { callRoute } = useAppClient();
  return useAction((input: RouteInput<Route>) => callRoute(route, input), options);
}
