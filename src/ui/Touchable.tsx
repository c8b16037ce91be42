import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = PressableProps;

/** A button without a look of its own, which dims while it is pressed. */
export function Touchable({ className = '', ...props }: TouchableProps) {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
