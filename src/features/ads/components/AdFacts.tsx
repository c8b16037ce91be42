import { View } from 'react-native';

import { Icon, Text } from '@/ui';

import type { AdFact } from '../format';

export function AdFacts({ facts, isCompact = false }: { facts: AdFact[]; isCompact?: boolean }) {
  return (
    <View className="shrink flex-row flex-wrap gap-x-3">
      {facts.map(({ icon, text }) => (
        <View key={icon} className="max-w-full flex-row items-center gap-1">
          <Icon name={icon} size={isCompact ? 13 : 16} color="muted" />
          <Text variant={isCompact ? 'caption' : 'detail'} color="secondary" className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
