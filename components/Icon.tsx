import { type AndroidSymbol, type SFSymbol, SymbolView } from 'expo-symbols';
import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

/** Each icon's SF Symbol, for iOS, and its Material Symbol, for everywhere else. */
const SYMBOLS = {
  add: ['plus', 'add'],
  ascending: ['arrow.up', 'arrow_upward'],
  check: ['checkmark', 'check'],
  checked: ['checkmark.square', 'check_box'],
  close: ['xmark', 'close'],
  convert: ['arrow.triangle.2.circlepath', 'sync'],
  delete: ['trash', 'delete'],
  descending: ['arrow.down', 'arrow_downward'],
  down: ['chevron.down', 'keyboard_arrow_down'],
  duplicate: ['plus.square.on.square', 'content_copy'],
  edit: ['pencil', 'edit'],
  filter: ['line.3.horizontal.decrease', 'filter_list'],
  fit: ['text.viewfinder', 'match_word'],
  freehand: ['scribble', 'gesture'],
  highlight: ['highlighter', 'ink_highlighter'],
  left: ['chevron.left', 'chevron_left'],
  marks: ['checklist', 'checklist'],
  merge: ['arrow.triangle.merge', 'merge'],
  more: ['ellipsis', 'more_horiz'],
  penOnly: ['hand.raised.slash', 'do_not_touch'],
  people: ['person.2', 'group'],
  rectangle: ['rectangle', 'rectangle'],
  redo: ['arrow.uturn.forward', 'redo'],
  right: ['chevron.right', 'chevron_right'],
  scenes: ['list.number', 'format_list_numbered'],
  script: ['doc.text', 'description'],
  search: ['magnifyingglass', 'search'],
  select: ['cursorarrow', 'arrow_selector_tool'],
  settings: ['gearshape', 'settings'],
  share: ['square.and.arrow.up', 'ios_share'],
  split: ['scissors', 'content_cut'],
  strikethrough: ['strikethrough', 'strikethrough_s'],
  table: ['tablecells', 'table'],
  tag: ['tag', 'sell'],
  textNote: ['note.text', 'sticky_note_2'],
  unchecked: ['square', 'check_box_outline_blank'],
  underline: ['underline', 'format_underlined'],
  undo: ['arrow.uturn.backward', 'undo'],
  up: ['chevron.up', 'keyboard_arrow_up'],
  warning: ['exclamationmark.triangle', 'warning'],
} as const satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof SYMBOLS;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = 'ink' }: Props): ReactElement {
  const [ios, material] = SYMBOLS[name];
  // On Android a symbol is text, which would grow out of its box with the system's font size.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={glyphSize}
        style={{ width: size, height: size }}
        tintColor={usePalette()[color]}
      />
    </View>
  );
});
