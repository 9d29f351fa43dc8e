export { GisExportScreen as default } from '@/components/gis/GisExportScreen';
