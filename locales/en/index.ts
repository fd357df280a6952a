export { common } from './common';
export { markdown } from './markdown';
export { home } from './home';
export { onboarding } from './onboarding';
export { profile } from './profile';
