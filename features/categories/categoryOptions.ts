import type { Option } from '@/components/overlays/questions';
import type { Category } from '@/model/category';

export function categoryOptions(categories: readonly Category[]): Option<string>[] {
  return categories.map(({ id, name, color }) => ({ value: id, label: name, color }));
}
