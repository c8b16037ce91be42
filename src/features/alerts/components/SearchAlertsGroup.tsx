import { useCatalog } from '@/features/catalog';
import {
  formatSummaryDetails,
  type SavedSearch,
  summarizeSearch,
  useSearchesQuery,
  useUpdateSearchMutation,
} from '@/features/searches';
import { ListGroup, SwitchRow, useToast } from '@/ui';

function SearchSwitch({ search }: { search: SavedSearch }) {
  const toast = useToast();
  const update = useUpdateSearchMutation(search.id);
  const summary = summarizeSearch(useCatalog(), search);
  const pendingValue = update.isPending ? update.variables.alertsOn : undefined;

  return (
    <SwitchRow
      icon={`${summary.icon}-outline`}
      label={summary.title}
      detail={formatSummaryDetails(summary)}
      isOn={pendingValue ?? search.alertsOn}
      onChange={(alertsOn) => update.mutate({ alertsOn }, { onError: toast.showError })}
    />
  );
}

/** One switch for each saved search. */
export function SearchAlertsGroup({ title }: { title: string }) {
  const searches = useSearchesQuery().data ?? [];
  if (searches.length === 0) return null;
  return (
    <ListGroup title={title}>
      {searches.map((search) => (
        <SearchSwitch key={search.id} search={search} />
      ))}
    </ListGroup>
  );
}
