export { camera } from './camera';
export { links } from './links';
export { map } from './map';
export { model } from './model';
export { report } from './report';
