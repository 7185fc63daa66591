import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ColorDot } from '@/components/ColorDot';
import { IconButton } from '@/components/IconButton';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/ListRow';
import { ask } from '@/components/overlays/questions';
import { Sheet } from '@/components/overlays/Sheet';
import { StatusView } from '@/components/StatusView';
import { categoryOptions } from '@/features/categories/categoryOptions';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import { type Annotation, elementName, inScriptOrder } from '@/model/annotation';
import type { PageText } from '@/model/pageText';
import { ANNOTATION_TYPE_LABELS, ANNOTATION_TYPES } from '@/model/shape';
import { indexById, toggled } from '@/utils/collections';
import { countOf } from '@/utils/text';

import { convertMarks, deleteMarks, recategorise } from '../markActions';
import { markLabel } from '../MarkShape';

interface Props {
  marks: readonly Annotation[];
  page: PageText;
  height: number;
  onOpen(mark: Annotation): void;
  onClose(): void;
}

const TYPE_OPTIONS = ANNOTATION_TYPES.map((type) => ({
  value: type,
  label: ANNOTATION_TYPE_LABELS[type],
  icon: type,
}));

/** The page's marks as a list: a way to each one without aiming, and to several at once. */
export function PageMarksSheet({ marks, page, height, onOpen, onClose }: Props): ReactElement {
  const store = useProjectStore();
  const categories = useProject((state) => state.categories);
  const [ticked, setTicked] = useState<string[]>([]);
  const ids = ticked.filter((id) => indexById(marks).has(id));
  const hasAll = ids.length === marks.length;

  async function convert(): Promise<void> {
    const type = await ask({
      title: `Convert ${countOf(ids.length, 'mark')} to`,
      options: TYPE_OPTIONS,
    });
    if (type) convertMarks(store, ids, type, page);
  }

  async function chooseCategory(): Promise<void> {
    const categoryId = await ask({
      title: `Move ${countOf(ids.length, 'mark')} to`,
      options: categoryOptions(categories),
    });
    if (categoryId) recategorise(store, ids, categoryId);
  }

  return (
    <Sheet
      sharesScreen
      height={height}
      title={`Marks on page ${page.page}`}
      subtitle={
        ids.length > 0 ? `${ids.length} of ${marks.length} selected` : countOf(marks.length, 'mark')
      }
      onClose={onClose}
      actions={
        marks.length > 0 && (
          <Button
            kind="plain"
            label={hasAll ? 'Select none' : 'Select all'}
            onPress={() => setTicked(hasAll ? [] : marks.map(({ id }) => id))}
          />
        )
      }
      footer={
        ids.length > 0 && (
          <>
            <Button grow kind="soft" label="Convert" onPress={convert} />
            <Button grow kind="soft" label="Category" onPress={chooseCategory} />
            <IconButton icon="delete" label="Delete" onPress={() => deleteMarks(store, ids)} />
          </>
        )
      }
    >
      {marks.length === 0 && (
        <StatusView
          title="No marks on this page"
          message="Choose a tool, then tap a word or drag over the script."
        />
      )}
      <Card>
        {inScriptOrder(marks).map((mark) => {
          const category = indexById(categories).get(mark.categoryId);
          return (
            <ListRow
              key={mark.id}
              role="checkbox"
              checked={ids.includes(mark.id)}
              title={elementName(mark)}
              details={[`${category?.name} · ${ANNOTATION_TYPE_LABELS[mark.type]}`]}
              leading={category && <ColorDot color={category.color} />}
              onPress={() => setTicked(toggled(ids, mark.id))}
              controls={
                <IconButton
                  icon="right"
                  label={`Open ${markLabel(mark)}`}
                  onPress={() => onOpen(mark)}
                />
              }
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
