import { View } from 'react-native';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({ actions, ...sheet }: SheetProps & { actions: MenuAction[] }) {
  return (
    <Sheet {...sheet}>
      <View className="-mx-4">
        {actions.map(({ onPress, ...action }) => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
