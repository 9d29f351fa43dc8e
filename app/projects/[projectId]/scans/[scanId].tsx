import { useLocalSearchParams } from 'expo-router';

import { SavedScanScreen } from '@/components/scan/SavedScanScreen';

export default function SavedScanRoute() {
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  return <SavedScanScreen scanId={scanId} />;
}
