export { EditSearchScreen as default } from '@/features/searches/EditSearchScreen';
