import { useState } from 'react';
import { View } from 'react-native';

import { SimilarSearchSheet } from '@/features/searches';
import { useSignInGate } from '@/features/session';
import { adDetailStrings } from '@/i18n/adDetail';
import { ActionBar, Button, Icon, Notice, Text } from '@/ui';

import { useOpenWhatsAppMutation } from '../queries';

export function ContactBar({ adId }: { adId: string }) {
  const [isSimilarSearchOpen, setIsSimilarSearchOpen] = useState(false);
  const [hasJustSignedIn, setHasJustSignedIn] = useState(false);
  const whatsAppMutation = useOpenWhatsAppMutation(adId);
  const runSignedIn = useSignInGate();

  function contactAdvertiser() {
    setHasJustSignedIn(false);
    // After Sign-in the user sees the ad again, instead of being sent straight to another app.
    runSignedIn(whatsAppMutation.mutate, () => setHasJustSignedIn(true));
  }

  return (
    <ActionBar>
      {hasJustSignedIn && (
        <Notice icon="checkmark-circle" message={adDetailStrings.readyToContact} />
      )}
      <View className="-mt-1 flex-row items-center justify-center gap-1.5">
        <Icon name="shield-checkmark-outline" size={14} color="muted" />
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="shrink">
          {adDetailStrings.depositWarning}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={adDetailStrings.whatsApp}
          icon="logo-whatsapp"
          isLoading={whatsAppMutation.isPending}
          onPress={contactAdvertiser}
          className="grow-[4]"
        />
        <Button
          label={adDetailStrings.searchSimilar}
          variant="tinted"
          onPress={() => setIsSimilarSearchOpen(true)}
          className="grow"
        />
      </View>
      <SimilarSearchSheet
        adId={adId}
        isOpen={isSimilarSearchOpen}
        onClose={() => setIsSimilarSearchOpen(false)}
      />
    </ActionBar>
  );
}
