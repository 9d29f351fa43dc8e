import { loadDemo } from '@/dev/demo/loadDemo';

import { getEnvironment } from './environment';

export default async function loadDemoData() {
  await loadDemo(getEnvironment());
}
