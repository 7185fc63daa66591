import type { Services } from '@/features/core/services';
import { type ViewState, viewStateSchema } from '@/model/viewState';

type Preferences = Services['preferences'];

const PREFIX = 'view:';

/** A preference that can't be read must not keep a project from opening. */
export async function recallView(preferences: Preferences, projectId: string): Promise<ViewState> {
  try {
    return viewStateSchema.parse(
      JSON.parse((await preferences.getItem(PREFIX + projectId)) ?? '{}'),
    );
  } catch {
    return viewStateSchema.parse({});
  }
}

export function rememberView(
  preferences: Preferences,
  projectId: string,
  view: ViewState,
): Promise<void> {
  return preferences.setItem(PREFIX + projectId, JSON.stringify(view));
}

export async function forgetView(preferences: Preferences, projectId: string): Promise<void> {
  await preferences.removeItem(PREFIX + projectId);
}

export async function projectsWithViews(preferences: Preferences): Promise<string[]> {
  const keys = await preferences.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
}
