import { router, useLocalSearchParams } from 'expo-router';

import { WorkScreen } from '@/components/work/WorkScreen';

export default function WorkRoute() {
  return (
    <WorkScreen
      params={useLocalSearchParams()}
      onParamsChange={(params) => router.setParams(params)}
    />
  );
}
