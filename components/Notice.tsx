import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './Button';
import { Chip, ChipGroup } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  /** An offer is something the user may want; the rest ask for their attention. */
  isOffer?: boolean;
  actions?: Action[];
  children?: ReactNode;
}

/** A remark in place, with the answers to it. */
export function Notice({ text, isOffer, actions = [], children }: Props): ReactElement {
  return (
    <View
      className={`gap-1 rounded-field px-3 py-2.5 ${isOffer ? 'bg-accent-soft' : 'bg-caution-soft'}`}
    >
      <View className="flex-row gap-2">
        {!isOffer && <Icon name="warning" size={20} color="caution" />}
        <Text tone={isOffer ? 'ink' : 'caution'} className="flex-1">
          {text}
        </Text>
      </View>
      {children}
      {actions.length > 0 && (
        <ChipGroup>
          {actions.map((action) => (
            <Chip key={action.label} {...action} />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
