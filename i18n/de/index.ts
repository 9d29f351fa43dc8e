export { links } from './links';
export { map } from './map';
export { model } from './model';
