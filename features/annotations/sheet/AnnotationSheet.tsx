import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import type { Annotation } from '@/model/annotation';
import type { PageText } from '@/model/pageText';
import { UNASSIGNED } from '@/model/sceneAssignment';
import { ANNOTATION_TYPE_LABELS } from '@/model/shape';
import { indexById } from '@/utils/collections';

import { deleteMarks, duplicateMark } from '../markActions';
import { markBeside } from '../rules/markSearch';
import { ConvertSection } from './ConvertSection';
import { MarkForm } from './MarkForm';

interface Props {
  mark: Annotation;
  /** The page on show. For a moment after a step to another page, it is not yet the mark's. */
  page: PageText;
  height: number;
  /** With no mark, the sheet closes. */
  onSelect(mark?: Annotation): void;
}

export function AnnotationSheet({ mark, page, height, onSelect }: Props): ReactElement {
  const store = useProjectStore();
  const [scene, previous, next] = useProject(
    ({ scenes, annotations }) =>
      [
        indexById(scenes).get(mark.sceneId ?? ''),
        markBeside(annotations, mark, -1),
        markBeside(annotations, mark, 1),
      ] as const,
  );
  return (
    <Sheet
      sharesScreen
      height={height}
      title={ANNOTATION_TYPE_LABELS[mark.type]}
      subtitle={`${scene ? `Scene ${scene.number}` : UNASSIGNED} · Page ${mark.page}`}
      onClose={() => onSelect()}
      actions={
        <>
          <IconButton icon="delete" label="Delete" onPress={() => deleteMarks(store, [mark.id])} />
          <IconButton
            icon="up"
            label="Previous mark"
            disabled={!previous}
            onPress={() => onSelect(previous)}
          />
          <IconButton
            icon="down"
            label="Next mark"
            disabled={!next}
            onPress={() => onSelect(next)}
          />
        </>
      }
    >
      {page.page === mark.page && <ConvertSection mark={mark} page={page} />}
      <MarkForm key={mark.id} markId={mark.id} />
      <Card>
        <ListRow
          icon="duplicate"
          tone="accent"
          title="Duplicate"
          onPress={() => onSelect(duplicateMark(store, mark.id))}
        />
      </Card>
    </Sheet>
  );
}
