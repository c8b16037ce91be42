import { AdRow } from '@/features/ads';
import { favouriteStrings } from '@/i18n/favourites';
import { Badge, type IconName, type Tone } from '@/ui';

import type { Favourite } from '../queries';
import { FavouriteButton } from './FavouriteButton';

interface FavouriteStatus {
  label: string;
  tone: Tone;
  icon: IconName;
}

function getFavouriteStatus({ ad, isAvailable, savedPrice }: Favourite): FavouriteStatus | null {
  if (!isAvailable) {
    return { label: favouriteStrings.unavailable, tone: 'neutral', icon: 'eye-off-outline' };
  }
  const priceDrop = savedPrice - (ad.price ?? savedPrice);
  if (priceDrop <= 0) return null;
  return { label: favouriteStrings.priceDrop(priceDrop), tone: 'highlight', icon: 'arrow-down' };
}

export function FavouriteRow({ favourite }: { favourite: Favourite }) {
  const status = getFavouriteStatus(favourite);
  return (
    <AdRow
      ad={favourite.ad}
      isDisabled={!favourite.isAvailable}
      badge={status && <Badge {...status} />}
      badgeLabel={status?.label}
      action={<FavouriteButton adId={favourite.ad.id} />}
    />
  );
}
