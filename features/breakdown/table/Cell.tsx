import { useLayoutState } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ColorDot } from '@/components/ColorDot';
import { commitDrafts } from '@/components/inputs/useDraft';
import { ask } from '@/components/overlays/questions';
import { Text } from '@/components/Text';
import { markChoice } from '@/features/annotations/markChoices';
import { MarkField } from '@/features/annotations/MarkField';
import { useProjectStore } from '@/features/project/ProjectContext';
import type { NumberStyle } from '@/model/numberText';

import { cellText, type Column } from '../rules/columns';
import type { Row } from '../rules/rows';
import { showOnPage } from '../showOnPage';
import { useSideScroll } from './Pinned';

interface Props {
  row: Row;
  column: Column;
  numberStyle: NumberStyle;
}

/** A tap edits the cell in place or, where it can't be edited, leads to the mark on its page. */
export const Cell = memo(function Cell({ row, column, numberStyle }: Props): ReactElement {
  const store = useProjectStore();
  const { reveal } = useSideScroll();
  const { mark, category } = row;
  const { id, name, width, kind, isScript, typed, chosen } = column;
  // Rows are recycled, so the edit belongs to a mark and not to this view.
  const [editedId, setEditedId] = useLayoutState<string | undefined>(undefined);

  async function press(): Promise<void> {
    commitDrafts();
    reveal(column);
    if (typed) return setEditedId(mark.id);
    if (!chosen) return showOnPage(store, mark);
    const { label, options, value, onChange } = markChoice(store, mark, chosen);
    const answer = await ask({ title: label, options, selected: value });
    if (answer !== undefined) onChange(answer);
  }

  if (typed && editedId === mark.id) {
    return (
      <View className="p-0.5" style={{ width }}>
        <MarkField
          autoFocus
          hideLabel
          markId={mark.id}
          field={typed}
          label={name}
          isScript={isScript}
          multiline={typed === 'text' || typed === 'note'}
          onDone={() => setEditedId(undefined)}
        />
      </View>
    );
  }
  const text = cellText(column, row, numberStyle);
  return (
    <Pressable
      role={(typed ?? chosen) ? 'button' : 'link'}
      aria-label={`${name}: ${text || 'empty'}`}
      onPress={press}
      className={`min-h-12 flex-row items-center gap-1.5 border-r border-well px-2.5 py-1.5 active:bg-well ${kind ? 'justify-end' : ''}`}
      style={{ width }}
    >
      {id === 'category' && category && <ColorDot color={category.color} />}
      <Text
        variant={isScript ? 'script' : id === 'scene' ? 'label' : 'caption'}
        tone={id === 'scene' ? 'accent' : 'ink'}
        numberOfLines={2}
        className="shrink"
      >
        {text}
      </Text>
    </Pressable>
  );
});
