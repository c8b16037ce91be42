import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Ad, formatAdPrice } from '@/features/ads';
import { FavouriteButton } from '@/features/favourites';
import { SafetyMenuButton } from '@/features/safety';
import { useCurrentUserQuery } from '@/features/session';

import { HEADER_HEIGHT, HERO_OVERLAP, useHeroHeight } from '../heroLayout';
import { useRecordAdView } from '../queries';
import { AdOverview } from './AdOverview';
import { AdSections } from './AdSections';
import { ContactBar } from './ContactBar';
import { HeroHeader } from './HeroHeader';
import { MediaHero } from './MediaHero';
import { OwnerBar } from './OwnerBar';
import { ShareButton } from './ShareButton';

export function AdDetail({ ad }: { ad: Ad }) {
  useRecordAdView(ad.id);
  const isOwner = useCurrentUserQuery().data?.id === ad.advertiser.id;
  const isFocused = useIsFocused();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const heroHiddenOffset = useHeroHeight() - HERO_OVERLAP - HEADER_HEIGHT - useSafeAreaInsets().top;
  const buttonVariant = isHeroHidden ? 'plain' : 'onPhoto';

  return (
    <View className="flex-1 bg-page">
      <ScrollView
        testID="ad-detail"
        scrollEventThrottle={32}
        onScroll={(event) => setIsHeroHidden(event.nativeEvent.contentOffset.y >= heroHiddenOffset)}
      >
        <MediaHero ad={ad} isVisible={isFocused && !isHeroHidden} />
        <View className="gap-5 rounded-t-2xl bg-page p-4 pb-6" style={{ marginTop: -HERO_OVERLAP }}>
          <AdOverview ad={ad} />
          <AdSections ad={ad} />
        </View>
      </ScrollView>
      <HeroHeader title={formatAdPrice(ad)} isOpaque={isHeroHidden}>
        {ad.state === 'active' && <ShareButton ad={ad} variant={buttonVariant} />}
        {!isOwner && <FavouriteButton adId={ad.id} variant={buttonVariant} />}
        <SafetyMenuButton adId={ad.id} advertiser={ad.advertiser} variant={buttonVariant} />
      </HeroHeader>
      {isOwner ? <OwnerBar ad={ad} /> : <ContactBar adId={ad.id} />}
    </View>
  );
}
