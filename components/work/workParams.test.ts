import { createWorkParams, parseTaskFilter } from './workParams';

test('defaults to their own tasks for a field user', () => {
  expect(parseTaskFilter({}, 'field', 'tom')).toEqual({ assigneeId: 'tom' });
});

test('defaults to all tasks for a manager', () => {
  expect(parseTaskFilter({}, 'manager', 'jana')).toEqual({});
});

test('shows a field user every match of a linked filter', () => {
  expect(parseTaskFilter({ due: 'overdue' }, 'field', 'tom')).toEqual({ due: 'overdue' });
});

test('keeps a cleared filter cleared for a field user', () => {
  expect(parseTaskFilter(createWorkParams({}), 'field', 'tom')).toEqual({});
});

test('ignores unknown values', () => {
  expect(parseTaskFilter({ status: 'late', due: ['a', 'b'] }, 'viewer', 'petra')).toEqual({});
});
