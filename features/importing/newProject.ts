import type { Detection } from '@/features/scenes/detection/detectScenes';
import { DEFAULT_CATEGORIES } from '@/model/category';
import { scriptPagesOf } from '@/model/pageText';
import type { Project } from '@/model/project';
import { type Changes, saving } from '@/model/records';
import { BLANK_REPORT_META } from '@/model/reportMeta';
import { sceneFrom } from '@/model/scene';
import { newId } from '@/utils/newId';
import { unusedName } from '@/utils/text';

type Source = Pick<Project, 'id' | 'fileName' | 'pdfPath' | 'pdfHash'>;

/** A project and all of its first records. */
export function newProject(
  source: Source,
  detection: Detection,
  others: readonly Project[],
): { project: Project; records: Changes } {
  const { scenes, pages, pageLabels, reading, suggestions } = detection;
  const projectId = source.id;
  const name =
    source.fileName
      .normalize()
      .replace(/\.pdf$/i, '')
      .replace(/[_\s]+/g, ' ')
      .trim() || 'Untitled';
  const now = new Date().toISOString();
  return {
    project: {
      ...source,
      title: unusedName(
        name,
        others.map(({ title }) => title),
      ),
      pageCount: pages.length,
      pageLabels,
      widestPage: Math.max(
        ...pages.map(({ width, height, turns }) => (turns % 2 ? height : width)),
      ),
      sceneCount: scenes.length,
      scenesConfirmed: false,
      createdAt: now,
      updatedAt: now,
      reportMeta: BLANK_REPORT_META,
    },
    records: {
      pages: saving(scriptPagesOf(projectId, pages)),
      reviews: saving([{ id: projectId, projectId, reading, suggestions, rejectedLines: [] }]),
      scenes: saving(scenes.map((scene, order) => ({ ...sceneFrom(scene, projectId), order }))),
      categories: saving(
        DEFAULT_CATEGORIES.map((category, order) => ({
          ...category,
          id: newId(),
          projectId,
          order,
        })),
      ),
    },
  };
}
