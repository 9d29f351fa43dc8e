import { act, screen, userEvent } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Text } from 'react-native';

import { createPage } from '@/db/queries/paging';
import { listWorkPackages } from '@/db/queries/work';
import type { Database, WorkPackage } from '@/db/types';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import { yieldToUi } from '@/services/yieldToUi';

import { usePagedQuery } from './usePagedQuery';

const getId = ({ id }: WorkPackage) => id;

async function renderList() {
  const context = await createScreenContext();
  const { device, user, projectId } = context;
  device.controls.setNetwork('none');
  const createPackage = (name: string) => user.writer.create('workPackage', projectId, { name });
  ['B', 'C', 'D', 'E', 'F'].forEach(createPackage);
  const getPage = jest.fn((db: Database, limit: number, offset: number) =>
    createPage(listWorkPackages(db, projectId).slice(offset), limit),
  );

  function List() {
    const tables = ['workPackages'] as const;
    const query = usePagedQuery({ queryKey: ['names'], tables, pageSize: 2, getPage, getId });
    return <Text onPress={query.loadMore}>{query.items.map(({ name }) => name).join('')}</Text>;
  }

  await renderScreen(<List />, context);
  const loadMore = async () => userEvent.press(await screen.findByText('BC'));
  return { createPackage, getPage, loadMore, rerender: () => screen.rerender(<List />) };
}

afterEach(() => jest.mocked(useIsFocused).mockReturnValue(true));

it('reads only the next page to load more', async () => {
  const { getPage, loadMore } = await renderList();

  await loadMore();

  await screen.findByText('BCDE');
  expect(getPage.mock.calls.map(([, , offset]) => offset)).toEqual([0, 2]);
});

it('leaves no gap between pages after a change', async () => {
  const { createPackage, loadMore } = await renderList();
  await loadMore();
  await screen.findByText('BCDE');

  await act(async () => createPackage('A'));

  expect(await screen.findByText('ABCD')).toBeOnTheScreen();
});

it('reads the changes made while its screen was hidden once, on return', async () => {
  const { createPackage, getPage, rerender } = await renderList();
  await screen.findByText('BC');
  jest.mocked(useIsFocused).mockReturnValue(false);
  await rerender();
  await act(async () => createPackage('A'));
  await act(async () => createPackage('G'));

  jest.mocked(useIsFocused).mockReturnValue(true);
  await rerender();

  await screen.findByText('AB');
  expect(getPage).toHaveBeenCalledTimes(2);
});

it('keeps a change that preceded a request for more on a hidden screen', async () => {
  const { createPackage, loadMore, rerender } = await renderList();
  await screen.findByText('BC');
  jest.mocked(useIsFocused).mockReturnValue(false);
  await rerender();
  await act(async () => createPackage('A'));
  await loadMore();
  await act(yieldToUi);

  jest.mocked(useIsFocused).mockReturnValue(true);
  await rerender();

  expect(await screen.findByText('ABCD')).toBeOnTheScreen();
});

it('loads a page that was requested while a change was being read', async () => {
  const { createPackage, getPage, loadMore } = await renderList();
  await loadMore();
  const requestMore = (await screen.findByText('BCDE')).props.onPress;
  const readPage = getPage.getMockImplementation()!;
  getPage.mockImplementationOnce((...parameters) => {
    requestMore();
    return readPage(...parameters);
  });

  await act(async () => createPackage('A'));

  expect(await screen.findByText('ABCDEF')).toBeOnTheScreen();
});
