export { ProjectListScreen as default } from '@/components/projects/ProjectListScreen';
