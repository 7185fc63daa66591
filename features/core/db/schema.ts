import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const JSON_VALUE = { mode: 'json' } as const;
const BOOLEAN = { mode: 'boolean' } as const;

export const settings = sqliteTable('settings', {
  id: text().primaryKey(),
  currency: text().notNull(),
  headingKeywords: text(JSON_VALUE).notNull(),
  defaultTool: text().notNull(),
  crashReports: integer(BOOLEAN).notNull(),
});

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  title: text().notNull(),
  fileName: text().notNull(),
  pdfPath: text().notNull(),
  pdfHash: text().notNull(),
  pageCount: integer().notNull(),
  pageLabels: text(JSON_VALUE).notNull(),
  widestPage: real().notNull(),
  sceneCount: integer().notNull(),
  scenesConfirmed: integer(BOOLEAN).notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  reportMeta: text(JSON_VALUE).notNull(),
});

const ownedByProject = {
  id: text().primaryKey(),
  projectId: text()
    .notNull()
    .references(() => projects.id, { onDelete: 'cascade' }),
};

export const pages = sqliteTable(
  'pages',
  {
    ...ownedByProject,
    page: integer().notNull(),
    width: real().notNull(),
    height: real().notNull(),
    turns: integer().notNull(),
    hasPicture: integer(BOOLEAN).notNull(),
    lines: text(JSON_VALUE).notNull(),
  },
  (table) => [index('pages_by_project').on(table.projectId)],
);

export const reviews = sqliteTable('reviews', {
  ...ownedByProject,
  reading: text(JSON_VALUE).notNull(),
  suggestions: text(JSON_VALUE).notNull(),
  rejectedLines: text(JSON_VALUE).notNull(),
});

export const scenes = sqliteTable(
  'scenes',
  {
    ...ownedByProject,
    number: text().notNull(),
    numberPrinted: integer(BOOLEAN).notNull(),
    heading: text().notNull(),
    ie: text().notNull(),
    location: text().notNull(),
    timeOfDay: text().notNull(),
    omitted: integer(BOOLEAN).notNull(),
    startPage: integer().notNull(),
    startY: real().notNull(),
    order: integer().notNull(),
    source: text().notNull(),
    eighths: integer().notNull(),
    speakers: text(JSON_VALUE).notNull(),
    doubts: text(JSON_VALUE).notNull(),
    settledDoubts: text(JSON_VALUE).notNull(),
    editedFields: text(JSON_VALUE).notNull(),
  },
  (table) => [index('scenes_by_project').on(table.projectId)],
);

export const categories = sqliteTable('categories', {
  ...ownedByProject,
  name: text().notNull(),
  color: text().notNull(),
  department: text().notNull(),
  order: integer().notNull(),
});

export const customFields = sqliteTable('custom_fields', {
  ...ownedByProject,
  name: text().notNull(),
  type: text().notNull(),
  choices: text(JSON_VALUE).notNull(),
  order: integer().notNull(),
});

export const annotations = sqliteTable(
  'annotations',
  {
    ...ownedByProject,
    sceneId: text().references(() => scenes.id, { onDelete: 'set null' }),
    categoryId: text()
      .notNull()
      .references(() => categories.id),
    page: integer().notNull(),
    type: text().notNull(),
    rects: text(JSON_VALUE).notNull(),
    inkPaths: text(JSON_VALUE),
    original: text(JSON_VALUE).notNull(),
    text: text().notNull(),
    textEdited: integer(BOOLEAN).notNull(),
    note: text().notNull(),
    character: text().notNull(),
    vfxType: text(),
    complexity: integer(),
    vendor: text().notNull(),
    qty: real().notNull(),
    unitCost: real().notNull(),
    days: real().notNull(),
    custom: text(JSON_VALUE).notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('annotations_by_project').on(table.projectId),
    index('annotations_by_scene').on(table.sceneId),
    index('annotations_by_category').on(table.categoryId),
  ],
);
