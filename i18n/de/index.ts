export { map } from './map';
