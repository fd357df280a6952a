export { common } from './common';
export { markdown } from './markdown';
export { mathInput } from './mathInput';
export { home } from './home';
export { onboarding } from './onboarding';
export { profile } from './profile';
export { subjects } from './subjects';
export { exercises } from './exercises';
