export { ProjectLayout as default } from '@/components/navigation/ProjectLayout';
