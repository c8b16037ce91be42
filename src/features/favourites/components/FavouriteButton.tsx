import { useSignInGate } from '@/features/session';
import { favouriteStrings } from '@/i18n/favourites';
import { playSelectionHaptic } from '@/lib/haptics';
import { IconButton } from '@/ui';

import { useIsFavourite, useSetFavouriteMutation } from '../queries';

interface FavouriteButtonProps {
  adId: string;
  variant?: 'plain' | 'onPhoto';
}

export function FavouriteButton({ adId, variant = 'plain' }: FavouriteButtonProps) {
  const isFavourite = useIsFavourite(adId);
  const { mutate: setFavourite } = useSetFavouriteMutation();
  const runSignedIn = useSignInGate();

  function toggleFavourite() {
    playSelectionHaptic();
    setFavourite({ adId, isFavourite: !isFavourite });
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={isFavourite ? favouriteStrings.remove : favouriteStrings.add}
      // Red is not legible on the dark disc.
      variant={isFavourite && variant === 'onPhoto' ? 'card' : variant}
      color={isFavourite ? 'danger' : undefined}
      onPress={() => runSignedIn(toggleFavourite)}
    />
  );
}
