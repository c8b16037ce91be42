import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { directionalIcons, Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  /** Defaults to a chevron on a row that has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

const ROW_CLASS = 'min-h-[54px] flex-row items-center gap-3 px-4 py-2.5';

export function ListRow({
  label,
  detail,
  value,
  icon,
  isDestructive = false,
  onPress,
  trailing = onPress && <Icon name={directionalIcons.next} size={18} color="muted" />,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'secondary'} />}
      <View className="flex-1">
        <Text color={isDestructive ? 'danger' : 'primary'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="detail" color="muted" align="end" className="max-w-[55%]">
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable onPress={onPress} className={ROW_CLASS} {...props}>
      {content}
    </Touchable>
  );
}

/** Rows in one card, with separators, under an optional heading. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="label" color="secondary" className="px-1">
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View className="ms-4 h-px bg-line" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
