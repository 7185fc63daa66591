import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import { useSettings } from '@/features/project/WorkspaceContext';
import type { Tool } from '@/model/settings';
import { indexById } from '@/utils/collections';

interface Tools {
  tool: Tool;
  categoryId: string;
  penOnly: boolean;
  chooseTool(tool: Tool): void;
}

/** What a touch would mark with. It is remembered with the project. */
export function useTools(): Tools {
  const store = useProjectStore();
  const { defaultTool } = useSettings();
  const current = useProject(({ view, categories }) => ({
    tool: view.tool?.insteadOf === defaultTool ? view.tool.chosen : defaultTool,
    categoryId: (indexById(categories).get(view.categoryId ?? '') ?? categories[0]).id,
    penOnly: view.penOnly,
  }));
  return {
    ...current,
    chooseTool: (chosen) => store.setView({ tool: { chosen, insteadOf: defaultTool } }),
  };
}
