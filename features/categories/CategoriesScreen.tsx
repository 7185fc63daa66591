import { type ReactElement, useState } from 'react';

import { ColorDot } from '@/components/ColorDot';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Card, Section } from '@/components/layout/Card';
import { FormScreen } from '@/components/layout/Screen';
import { ListRow } from '@/components/ListRow';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import { goBack, projectRoute } from '@/features/project/routes';
import {
  type Category,
  CATEGORY_COLORS,
  CUSTOM_FIELD_TYPE_LABELS,
  type CustomField,
} from '@/model/category';
import { newId } from '@/utils/newId';
import { countOf } from '@/utils/text';

import { moveCategory, nextOrder } from './categoryEdits';
import { CategorySheet } from './CategorySheet';
import { CustomFieldSheet } from './CustomFieldSheet';

function blankCategory(projectId: string, existing: readonly Category[]): Category {
  const unused = Object.values(CATEGORY_COLORS).find((color) =>
    existing.every((other) => other.color !== color),
  );
  return {
    id: newId(),
    projectId,
    name: '',
    department: '',
    color: unused ?? CATEGORY_COLORS.Slate,
    order: nextOrder(existing),
  };
}

function blankField(projectId: string, existing: readonly CustomField[]): CustomField {
  return {
    id: newId(),
    projectId,
    name: '',
    type: 'text',
    choices: [],
    order: nextOrder(existing),
  };
}

export function CategoriesScreen(): ReactElement {
  const store = useProjectStore();
  const [projectId, categories, fields] = useProject(
    (state) => [state.project.id, state.categories, state.customFields] as const,
  );
  const [editing, setEditing] = useState<Category | CustomField>();
  const close = (): void => setEditing(undefined);
  const move = (category: Category, step: -1 | 1): void =>
    store.change('reorder categories', moveCategory(store.getState(), category, step));

  return (
    <FormScreen
      title="Categories"
      summary={`${countOf(categories.length, 'category', 'categories')} · ${countOf(fields.length, 'custom field')}`}
      onBack={() => goBack(projectRoute(projectId, 'script'))}
      overlay={
        editing &&
        ('color' in editing ? (
          <CategorySheet category={editing} onClose={close} />
        ) : (
          <CustomFieldSheet field={editing} onClose={close} />
        ))
      }
    >
      <Card>
        {categories.map((category, index) => (
          <ListRow
            key={category.id}
            title={category.name}
            details={[category.department]}
            leading={<ColorDot color={category.color} />}
            onPress={() => setEditing(category)}
            controls={
              <>
                <IconButton
                  icon="up"
                  label={`Move ${category.name} up`}
                  disabled={index === 0}
                  onPress={() => move(category, -1)}
                />
                <IconButton
                  icon="down"
                  label={`Move ${category.name} down`}
                  disabled={index === categories.length - 1}
                  onPress={() => move(category, 1)}
                />
              </>
            }
          />
        ))}
        <ListRow
          icon="add"
          tone="accent"
          title="Add category"
          onPress={() => setEditing(blankCategory(projectId, categories))}
        />
      </Card>
      <Section
        title="Custom fields"
        footnote="Each field appears in every mark’s sheet, and as a column in the Table and exports."
      >
        <Card>
          {fields.map((field) => (
            <ListRow
              key={field.id}
              title={field.name}
              details={[[CUSTOM_FIELD_TYPE_LABELS[field.type], ...field.choices].join(' · ')]}
              trailing={<Icon name="right" color="quiet" />}
              onPress={() => setEditing(field)}
            />
          ))}
          <ListRow
            icon="add"
            tone="accent"
            title="Add custom field"
            onPress={() => setEditing(blankField(projectId, fields))}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
