import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../ListRow';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** Only a picture of the state: the whole row is the switch, which makes it easy to hit. */
function Knob({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View
      className={`w-[50px] rounded-full p-[3px] ${isOn ? 'items-end bg-accent' : 'items-start bg-quiet'}`}
    >
      <View className="size-6 rounded-full bg-surface" />
    </View>
  );
}

export function SwitchRow({ label, detail = '', value, onChange }: Props): ReactElement {
  return (
    <ListRow
      role="switch"
      title={label}
      details={[detail]}
      checked={value}
      onPress={() => onChange(!value)}
      trailing={<Knob isOn={value} />}
    />
  );
}
