export { ImportListScreen as default } from '@/components/gis/ImportListScreen';
