import { commonStrings } from '@/i18n/common';
import { goToMarketplace } from '@/lib/navigation';
import { EmptyState, Screen, ScrollContent } from '@/ui';

export function NotFoundScreen() {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          illustration="unavailable"
          title={commonStrings.notFoundTitle}
          message={commonStrings.notFoundMessage}
          action={{ label: commonStrings.browseMarketplace, onPress: goToMarketplace }}
        />
      </ScrollContent>
    </Screen>
  );
}
