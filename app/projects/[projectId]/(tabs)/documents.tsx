import { DocumentsScreen } from '@/components/documents/DocumentsScreen';

export default function DocumentsRoute() {
  return <DocumentsScreen />;
}
