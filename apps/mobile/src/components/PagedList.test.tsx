import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { RefreshControl, Text } from 'react-native';
import { ScreenWrapper } from '../../test/ScreenWrapper';
import { createClientError } from '../api/apiError';
import { PagedList } from './PagedList';

const error = createClientError('NETWORK_ERROR');

function renderList(overrides: Partial<ComponentProps<typeof PagedList<string>>['query']>) {
  const query = {
    data: {},
    items: ['First item'],
    error: null,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    loadNextPage: jest.fn(),
    refetch: jest.fn(),
    ...overrides,
  };
  render(
    <PagedList
      query={query}
      getKey={String}
      renderItem={(item) => <Text>{item}</Text>}
      emptyState={<Text>No items</Text>}
    />,
    { wrapper: ScreenWrapper },
  );
  return query;
}

it('shows the loading state before the first page', () => {
  renderList({ data: undefined, items: [] });

  expect(screen.getByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();
});

it('shows the empty state for an empty first page', () => {
  renderList({ items: [] });

  expect(screen.getByText('No items')).toBeOnTheScreen();
});

it('retries a failed first page', () => {
  const query = renderList({ data: undefined, items: [], error });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

it('retries a failed later page', () => {
  const query = renderList({ error, isFetchNextPageError: true });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(query.loadNextPage).toHaveBeenCalledTimes(1);
});

it('reports a failed pull to refresh', async () => {
  renderList({ refetch: jest.fn().mockRejectedValue(error) });

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(screen.getByRole('alert', { name: error.message })).toBeOnTheScreen();
});
