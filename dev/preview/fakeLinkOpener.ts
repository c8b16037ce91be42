import type { LinkOpener } from '@/services/LinkOpener';

async function openInNewTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const fakeLinkOpener: LinkOpener = {
  openExternalUrl: openInNewTab,
  openWebPage: openInNewTab,
  openWhatsAppChat: openInNewTab,
  openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
  shareText: async (message) => window.alert(message),
};
