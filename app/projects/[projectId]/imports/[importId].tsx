export { ImportScreen as default } from '@/components/gis/ImportScreen';
