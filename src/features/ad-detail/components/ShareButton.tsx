import { type Ad, formatAdSummary } from '@/features/ads';
import { useCatalog } from '@/features/catalog';
import { adDetailStrings } from '@/i18n/adDetail';
import { useServices } from '@/services/ServicesContext';
import { IconButton, useToast } from '@/ui';

export function ShareButton({ ad, variant }: { ad: Ad; variant: 'plain' | 'onPhoto' }) {
  const { linkOpener } = useServices();
  const catalog = useCatalog();
  const toast = useToast();

  function shareAd() {
    linkOpener.shareText(`${formatAdSummary(ad, catalog)}\n${ad.shareUrl}`).catch(toast.showError);
  }

  return (
    <IconButton
      icon="share-outline"
      label={adDetailStrings.share}
      variant={variant}
      onPress={shareAd}
    />
  );
}
