import { useLocalSearchParams } from 'expo-router';

import { PhotoScreen } from '@/components/documents/PhotoScreen';
import { FOLDERS } from '@/domain/entities';

export default function PhotoRoute() {
  const params = useLocalSearchParams<{ folder?: string; featureId?: string; taskId?: string }>();
  const folder = FOLDERS.find((name) => name === params.folder);
  return <PhotoScreen folder={folder} featureId={params.featureId} taskId={params.taskId} />;
}
