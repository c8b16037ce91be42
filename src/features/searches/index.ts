export { SimilarSearchSheet } from './components/SimilarSearchSheet';
export type { SavedSearch, SearchCriteria } from './criteria';
export { openSearchEditor } from './navigation';
export { searchKeys, useSearchesQuery, useUpdateSearchMutation } from './queries';
export { formatSummaryDetails, summarizeSearch } from './summary';
