import { View } from 'react-native';

import { SignInPrompt } from '@/features/session';
import { adEditorStrings } from '@/i18n/adEditor';
import { Card, ScrollContent, Skeleton } from '@/ui';

export function EditorSignInPrompt() {
  return (
    <ScrollContent>
      <SignInPrompt
        illustration="post"
        title={adEditorStrings.guestTitle}
        message={adEditorStrings.guestMessage}
      />
    </ScrollContent>
  );
}

export function EditorSkeleton() {
  return (
    <View className="gap-4">
      <Card className="gap-4 p-4">
        <Skeleton className="my-1 h-5 w-32 rounded-sm" />
        <View className="flex-row gap-2">
          <Skeleton className="aspect-square flex-1 rounded-lg" />
          <Skeleton className="aspect-square flex-1 rounded-lg" />
          <Skeleton className="aspect-square flex-1 rounded-lg" />
        </View>
      </Card>
      <Card className="gap-4 p-4">
        <Skeleton className="my-1 h-5 w-28 rounded-sm" />
        <Skeleton className="h-[50px] rounded-lg" />
        <Skeleton className="h-[50px] rounded-lg" />
        <Skeleton className="h-[50px] rounded-lg" />
      </Card>
    </View>
  );
}
