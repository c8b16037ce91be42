import { useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/api';
import { accountStrings } from '@/i18n/account';
import { useServices } from '@/services/ServicesContext';
import { useToast } from '@/ui';

import { appInfoQueryOptions } from './queries';

/** Opens the operator's pages and support address, which the server supplies. */
export function useAppLinks() {
  const queryClient = useQueryClient();
  const { linkOpener } = useServices();
  const toast = useToast();

  function openLink(open: (appInfo: Schemas['AppInfo']) => Promise<void>): void {
    queryClient.fetchQuery(appInfoQueryOptions).then(open).catch(toast.showError);
  }

  return {
    openTerms: () => openLink(({ termsUrl }) => linkOpener.openWebPage(termsUrl)),
    openPrivacyPolicy: () => openLink(({ privacyUrl }) => linkOpener.openWebPage(privacyUrl)),
    openSupportEmail: () =>
      openLink(({ supportEmail }) =>
        linkOpener
          .openExternalUrl(`mailto:${supportEmail}`)
          .catch(() => toast.showError(accountStrings.noMailApp(supportEmail))),
      ),
  };
}
