import {
  exceedsRouteLength,
  listReportStatuses,
  omitUnchangedState,
  type ReportSubject,
  type ReportValues,
} from './report';

const TASK: ReportSubject = {
  taskId: 'task',
  name: 'Lay duct',
  status: 'in_progress',
  progress: 50,
  feature: { id: 'route', name: 'Lindenallee', kind: 'route', lengthM: 100 },
  lastBuiltLengthM: null,
  correctedReport: null,
};
const FEATURE: ReportSubject = { ...TASK, taskId: null, progress: null };
const VALUES: ReportValues = {
  status: 'in_progress',
  progress: 50,
  builtLengthM: null,
  depthM: null,
  layingMethod: null,
  surface: null,
  note: '',
};

it.each([
  [105, false],
  [105.1, true],
])('treats %p m on a route of 100 m as too long: %p', (builtLengthM, expected) => {
  expect(exceedsRouteLength(builtLengthM, 100)).toBe(expected);
});

it('does not report a status and progress that were left as they were', () => {
  expect(omitUnchangedState(TASK, VALUES)).toMatchObject({ status: null, progress: null });
});

it('reports 100 for a task that is done', () => {
  expect(omitUnchangedState(TASK, { ...VALUES, status: 'done' }).progress).toBe(100);
});

it('offers "documented" to a manager', () => {
  expect(listReportStatuses(FEATURE, true)).toContain('documented');
});

it('does not offer "documented" to a field user', () => {
  expect(listReportStatuses(FEATURE, false)).toEqual(['planned', 'in_progress', 'built']);
});
