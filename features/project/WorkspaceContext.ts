import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { NumberStyle } from '@/model/numberText';
import type { Settings } from '@/model/settings';
import { requiredContext } from '@/utils/requiredContext';

import type { Workspace } from './workspace';

export const [WorkspaceContext, useWorkspace] = requiredContext<Workspace>('Workspace');

export function useSettings(): Settings {
  return useStore(useWorkspace().catalog, ({ settings }) => settings);
}

const decimalSeparator = getLocales()[0].decimalSeparator === ',' ? ',' : '.';

export function useNumberStyle(): NumberStyle {
  const { currency } = useSettings();

  return useMemo(() => ({ currency, decimalSeparator }), [currency]);
}
