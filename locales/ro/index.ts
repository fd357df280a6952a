export { common } from './common';
export { markdown } from './markdown';
