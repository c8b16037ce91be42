import { useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

const SHORT_WINDOW_HEIGHT = 700;

type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

/** Centres itself in the space left. Put it inside ScrollContent or a list, so that it can scroll. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View className="grow items-center justify-center px-4 py-4">
      <Illustration name={illustration} width={isShortWindow ? 140 : 220} />
      <Text role="heading" variant="title" align="center" className="mt-3">
        {title}
      </Text>
      <Text variant="detail" color="secondary" align="center" className="mt-1 max-w-80">
        {message}
      </Text>
      <View className="mt-5 w-full max-w-64 gap-2">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      </View>
    </View>
  );
}
