export const exportJob = {
  sending: 'Sending your request',
  queued: 'Waiting for the server to start',
  running: '{{percent}} done. You can keep working.',
  queuedOffline: 'Queued. It starts when you have a signal.',
  sentOffline: 'The server has your request. You will see the result when you have a signal.',
  failed: 'Not created:\n{{title}}',
  stored: 'in Documents › Reports',
  downloadAndShare: 'Download and share',
} as const;
