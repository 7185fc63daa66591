import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';

import type { Point } from '@/model/geometry';
import { RADII } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface MenuAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
}

interface Props {
  label: string;
  actions: MenuAction[];
  floating?: boolean;
}

export function MoreMenu({ label, actions, floating }: Props): ReactElement {
  const palette = usePalette();
  const button = useRef<View>(null);
  const [anchor, setAnchor] = useState<Point>();

  function open(): void {
    button.current?.measureInWindow((x, y, width, height) =>
      setAnchor({ x: x + width, y: y + height }),
    );
  }

  return (
    <View ref={button} collapsable={false}>
      <IconButton icon="more" label={label} floating={floating} onPress={open} />
      {anchor && (
        <Menu
          visible
          anchor={anchor}
          onDismiss={() => setAnchor(undefined)}
          contentStyle={{ borderRadius: RADII.card }}
        >
          <View role="menu">
            {actions.map(({ label: title, icon, isDestructive, onPress }) => (
              <Menu.Item
                key={title}
                title={title}
                titleStyle={isDestructive && { color: palette.danger }}
                leadingIcon={() => <Icon name={icon} color={isDestructive ? 'danger' : 'ink'} />}
                onPress={() => {
                  setAnchor(undefined);
                  onPress();
                }}
              />
            ))}
          </View>
        </Menu>
      )}
    </View>
  );
}
