export const navigation = {
  tabs: {
    map: 'Map',
    work: 'Work',
    documents: 'Documents',
    reports: 'Reports',
  },
  backToProjects: 'Back to projects',
  capture: {
    title: 'Capture',
    report: 'Report',
    reportDescription: 'Progress, photos and position for a task',
    photo: 'Photo',
    photoDescription: 'Saved in the project’s documents',
    scan: '3D scan',
    scanDescription: 'Record the trench before it is filled',
  },
  menu: {
    title: 'Project menu',
    edit: 'Edit project',
    import: 'Import a plan',
    gisExport: 'Export for GIS',
  },
  firstSync: {
    loading: 'Downloading this project',
    offline: 'Partly downloaded. The rest follows online.',
  },
  projectGone: {
    title: 'This project is no longer available',
    message: 'It was deleted, or you are no longer a member. A manager can invite you again.',
  },
  managersOnly: {
    title: 'For managers only',
    message: 'Ask a manager of this project to make this change.',
  },
  notFound: {
    title: 'This link leads nowhere',
    message: 'It may be incomplete or out of date.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone and will be sent as usual.',
  },
  storageFailed: {
    title: 'Your data could not be opened',
    message:
      'Check that the phone has free storage, then try again. Do not reinstall the app: that would delete unsent work.',
  },
} as const;
