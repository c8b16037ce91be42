export { ProfileFields } from './components/ProfileFields';
export { useAppLinks } from './useAppLinks';
export { useProfileForm } from './useProfileForm';
