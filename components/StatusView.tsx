import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  isLoading?: boolean;
  isError?: boolean;
  /** The first is the main way on. */
  actions?: Action[];
  children?: ReactNode;
}

/** The empty, loading or error state of a screen or a list. */
export function StatusView({
  title,
  message,
  icon,
  isLoading,
  isError,
  actions = [],
  children,
}: Props): ReactElement {
  const { accent } = usePalette();
  const shown = isError ? 'warning' : icon;
  return (
    <View className="w-full max-w-md grow items-center justify-center gap-2 self-center p-8">
      {isLoading && <ActivityIndicator size="large" color={accent} aria-label={title} />}
      {shown && (
        <View
          className={`mb-2 size-[72px] items-center justify-center rounded-full ${isError ? 'bg-danger-soft' : 'bg-accent-soft'}`}
        >
          <Icon name={shown} size={34} color={isError ? 'danger' : 'accent'} />
        </View>
      )}
      <Text variant="title" role={isError ? 'alert' : 'heading'} className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text tone="quiet" className="max-w-full text-center">
          {message}
        </Text>
      )}
      {children}
      <View className="mt-3 min-w-[200px] gap-1">
        {actions.map((action, index) => (
          <Button key={action.label} kind={index === 0 ? 'primary' : 'plain'} {...action} />
        ))}
      </View>
    </View>
  );
}
