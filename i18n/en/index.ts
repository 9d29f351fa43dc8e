export { gis } from './gis';
