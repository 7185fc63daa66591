import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

interface Props {
  title: string;
  /** Lines beneath the title. */
  details?: string[];
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls of their own, at the end of the row. */
  controls?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  onPress?(): unknown;
}

export function ListRow({
  title,
  details = [],
  icon,
  tone,
  leading,
  trailing,
  controls,
  role = 'button',
  checked,
  onPress,
}: Props): ReactElement {
  const layout = 'min-h-[50px] flex-1 flex-row items-center gap-3 px-gutter py-2.5';
  const content = (
    <>
      {role === 'checkbox' && (
        <Icon name={checked ? 'checked' : 'unchecked'} color={checked ? 'accent' : 'quiet'} />
      )}
      {icon && <Icon name={icon} color={tone ?? 'accent'} />}
      {leading}
      <View className="flex-1">
        <Text variant="row" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="caption" numberOfLines={3}>
            {detail}
          </Text>
        ))}
      </View>
      {trailing}
      {role === 'radio' && checked && <Icon name="check" color="accent" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role={role}
          aria-checked={checked}
          onPress={() => onPress()}
          className={`${layout} active:opacity-50`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {controls && <View className="-ml-3 flex-row pr-1">{controls}</View>}
    </View>
  );
}
