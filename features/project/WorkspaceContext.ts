import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { NumberStyle } from '@/model/numberText';
import type { Settings } from '@/model/settings';
import { requiredContext } from '@/utils/requiredContext';

import type { Catalog, Workspace } from './workspace';

export const [WorkspaceContext, useWorkspace] = requiredContext<Workspace>('Workspace');

export function useCatalog<T>(select: (catalog: Catalog) => T): T {
  return useStore(useWorkspace().catalog, select);
}

export function useSettings(): Settings {
  return useCatalog(({ settings }) => settings);
}

export function useNumberStyle(): NumberStyle {
  const { currency } = useSettings();
  const decimalSeparator = useLocales()[0].decimalSeparator === ',' ? ',' : '.';
  return useMemo(() => ({ currency, decimalSeparator }), [currency, decimalSeparator]);
}
