export { NewSearchScreen as default } from '@/features/searches/NewSearchScreen';
