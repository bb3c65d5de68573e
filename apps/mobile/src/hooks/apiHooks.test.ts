import { apiRoutes } from '@pertinho/shared';
import { act, waitFor } from '@testing-library/react-native';
import { createCity, createOperator, createRide, createRideSnapshot } from '../../test/fixtures';
import { renderClientHook } from '../../test/renderClientHook';
import { startClient } from '../../test/startClient';
import { useApiList, useApiQuery } from './apiHooks';

const SERVER_FAILURE = { code: 'INTERNAL_ERROR', message: 'Try again' } as const;

describe('useApiQuery', () => {
  it('repeats a read after a server failure', async () => {
    const app = await startClient();
    const handler = jest.fn().mockReturnValueOnce({ error: SERVER_FAILURE });
    app.api.setHandler('listCities', handler.mockReturnValue([createCity()]));

    const { result } = renderClientHook(app, () => useApiQuery(apiRoutes.listCities).data);

    await waitFor(() => expect(result.current).toEqual([createCity()]));
  });

  it('does not repeat a read that was refused', async () => {
    const app = await startClient();
    app.api.setError('listCities', { code: 'FORBIDDEN', message: 'Not allowed' });

    const { result } = renderClientHook(app, () => useApiQuery(apiRoutes.listCities).error);

    await waitFor(() => expect(result.current?.message).toBe('Not allowed'));
    expect(app.api.getCalls('listCities')).toHaveLength(1);
  });

  it('reloads a failed read when the network returns', async () => {
    const app = await startClient();
    app.services.network.setOnline(false);
    app.api.setError('listCities', SERVER_FAILURE);
    const { result } = renderClientHook(app, () => useApiQuery(apiRoutes.listCities).status);
    await waitFor(() => expect(result.current).toBe('error'));
    app.api.setResponse('listCities', []);

    app.services.network.setOnline(true);

    await waitFor(() => expect(result.current).toBe('success'));
  });
});

describe('useApiList', () => {
  const historyItem = { ride: createRide({ status: 'completed' }), ownRating: null };

  it('appends the page after the cursor', async () => {
    const app = await startClient();
    app.api.setResponse('listHistory', { items: [historyItem], nextCursor: historyItem.ride.id });
    const { result } = renderClientHook(app, () => useApiList(apiRoutes.listHistory));
    await waitFor(() => expect(result.current.items).toHaveLength(1));

    act(result.current.loadNextPage);

    await waitFor(() => expect(result.current.items).toHaveLength(2));
    expect(app.api.getCalls('listHistory').at(-1)).toEqual({
      query: { cursor: historyItem.ride.id },
    });
  });

  it('reloads the history when the ride ends', async () => {
    const app = await startClient({ snapshot: createRideSnapshot() });
    app.api.setResponse('listHistory', { items: [], nextCursor: null });
    const { result } = renderClientHook(app, () => useApiList(apiRoutes.listHistory));
    await waitFor(() => expect(result.current.isSuccess).toBe(true));
    app.api.setResponse('listHistory', { items: [historyItem], nextCursor: null });

    app.api.emitEvent('ride:status', createRideSnapshot({ status: 'completed' }));

    await waitFor(() => expect(result.current.items).toHaveLength(1));
  });

  it("reloads an operator's list when the server reports a change", async () => {
    const app = await startClient({ user: createOperator() });
    app.api.setResponse('listAlerts', { items: [], nextCursor: null, openCount: 0 });
    const { result } = renderClientHook(app, () =>
      useApiList(apiRoutes.listAlerts, { query: { state: 'handled' } }),
    );
    await waitFor(() => expect(result.current.isSuccess).toBe(true));
    app.api.setResponse('listAlerts', { items: [], nextCursor: null, openCount: 1 });

    app.api.emitEvent('operator:changed', { list: 'alerts' });

    await waitFor(() => expect(result.current.firstPage?.openCount).toBe(1));
  });
});
