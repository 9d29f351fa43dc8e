export { OfflineMapsScreen as default } from '@/components/map/offline/OfflineMapsScreen';
