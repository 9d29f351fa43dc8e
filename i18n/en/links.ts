export const links = {
  label: 'Linked to',
  search: 'Search by name',
  truncated: 'Showing the first {{count}}. Search to find others.',
  title: {
    any: 'Choose a feature or task',
    feature: 'Choose a feature',
    task: 'Choose a task',
  },
  target: { feature: 'On the map', task: 'Tasks' },
  empty: {
    feature: { title: 'Nothing on the map yet', message: 'A manager draws routes and objects.' },
    task: { title: 'No tasks yet', message: 'A manager adds tasks in Work.' },
    search: { title: 'Nothing found', message: 'Check the spelling or try a shorter word.' },
  },
} as const;
