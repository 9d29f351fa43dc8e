export const download = {
  progress: 'Downloading',
  received: '{{received}} of {{size}}',
  start: 'Download {{size}}',
  missingTitle: 'Not on this phone yet',
  offline: 'This file ({{size}}) needs a signal to download.',
  schedule: 'Download later',
  scheduled: 'It downloads when you have a signal, and is then kept offline.',
  scheduledForWifi: 'It downloads when you are on Wi-Fi, and is then kept offline.',
  cellular: 'You are on mobile data. Download it now, or wait for Wi-Fi.',
  available: 'Once downloaded, it also opens without a signal.',
  pendingTitle: 'Still being uploaded',
  pending: 'The phone it came from has not finished sending it. Large files wait for Wi-Fi.',
} as const;
