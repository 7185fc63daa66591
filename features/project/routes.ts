import { type Href, router } from 'expo-router';

import type { Project } from '@/model/project';

type ProjectScreen = 'script' | 'review' | 'table' | 'categories' | 'export';

export function projectRoute(id: string, screen: ProjectScreen): Href {
  return { pathname: `/project/[id]/${screen}`, params: { id } };
}

/** A project opens on its script, or on Scene Review until its scenes are confirmed. */
export function openingRoute({ id, scenesConfirmed }: Project): Href {
  return projectRoute(id, scenesConfirmed ? 'script' : 'review');
}

/** Goes back, or to the given screen when this one was opened directly. */
export function goBack(otherwise: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

export function goToLibrary(): void {
  router.dismissTo('/');
}
