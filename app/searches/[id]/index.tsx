export { SearchResultsScreen as default } from '@/features/searches/SearchResultsScreen';
