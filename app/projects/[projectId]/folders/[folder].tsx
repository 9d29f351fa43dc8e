import { useLocalSearchParams } from 'expo-router';

import { FolderScreen } from '@/components/documents/FolderScreen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { FOLDERS } from '@/domain/entities';

export default function FolderRoute() {
  const params = useLocalSearchParams();
  const folder = FOLDERS.find((name) => name === params.folder);
  return folder ? <FolderScreen folder={folder} /> : <NotFoundScreen />;
}
