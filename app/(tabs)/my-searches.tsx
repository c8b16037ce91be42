export { MySearchesScreen as default } from '@/features/searches/MySearchesScreen';
