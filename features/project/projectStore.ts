import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Annotation } from '@/model/annotation';
import type { Project } from '@/model/project';
import { type Changes, parseRecord, savedIn, saving } from '@/model/records';
import type { ViewState } from '@/model/viewState';

import {
  applyEdit,
  type Contents,
  type Edit,
  effectOf,
  inverseOf,
  mergeEdits,
  withConsequences,
} from './contents';

/** One entry of the undo or redo history. */
export interface Step {
  /** What the user did, as in "Undone: merge scenes". */
  label: string;
  edit: Edit;
  joinKey?: string;
}

export interface ProjectState extends Contents {
  project: Project;
  view: ViewState;
  /** The mark that is open in Script View. */
  selectedMarkId?: string;
  undoSteps: readonly Step[];
  redoSteps: readonly Step[];
}

export type ProjectDetails = Partial<Pick<Project, 'title' | 'scenesConfirmed' | 'reportMeta'>>;

export interface ProjectStore extends Pick<
  StoreApi<ProjectState>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /**
   * The one way to edit a project's contents: it applies the edit, records its undo and queues the
   * save. Edits in a row with the same `joinKey` are undone as one.
   */
  change(label: string, edit: Edit, joinKey?: string): void;
  undo(): Step | undefined;
  redo(): Step | undefined;
  /** Changes the project's own record, which undo leaves alone. */
  setDetails(details: ProjectDetails): void;
  setView(view: Partial<ViewState>): void;
  /** Selects a mark and turns to its page, or selects none. */
  selectMark(mark?: Annotation): void;
}

export interface ProjectOutlets {
  save(changes: Changes, project: Project): void;
  rememberView(view: ViewState): void;
}

const MAX_UNDO_STEPS = 1000;

const isEmpty = (edit: Edit): boolean => Object.keys(edit).length === 0;

export function createProjectStore(
  project: Project,
  contents: Contents,
  view: ViewState,
  outlets: ProjectOutlets,
): ProjectStore {
  const { getState, getInitialState, setState, subscribe } = createStore<ProjectState>(() => ({
    ...contents,
    project,
    view,
    undoSteps: [],
    redoSteps: [],
  }));

  function commit(edit: Edit, history: Partial<ProjectState>, details?: ProjectDetails): void {
    const edited = applyEdit(getState(), edit);
    const touched = parseRecord('projects', {
      ...getState().project,
      ...details,
      sceneCount: edited.scenes.length,
      updatedAt: new Date().toISOString(),
    });
    outlets.save({ ...edit, projects: saving([touched]) }, touched);
    const { selectedMarkId = '' } = getState();
    const deselection = edit.annotations?.[selectedMarkId] === null && {
      selectedMarkId: undefined,
    };
    setState({ ...edited, ...history, ...deselection, project: touched });
  }

  function change(label: string, asked: Edit, joinKey?: string): void {
    const state = getState();
    const effect = effectOf(state, withConsequences(state, asked));
    if (isEmpty(effect)) return;
    const updatedAt = new Date().toISOString();
    const stamped = savedIn(effect.annotations).map((mark) => ({ ...mark, updatedAt }));
    const edit = stamped.length > 0 ? mergeEdits(effect, { annotations: saving(stamped) }) : effect;

    const inverse = inverseOf(state, edit);
    const last = state.undoSteps.at(-1);
    let undoSteps = [
      ...state.undoSteps.slice(1 - MAX_UNDO_STEPS),
      { label, edit: inverse, joinKey },
    ];
    if (joinKey && last?.joinKey === joinKey) {
      // Typing that ends where it began leaves nothing to undo.
      const joined = effectOf(applyEdit(state, edit), mergeEdits(inverse, last.edit));
      undoSteps = [
        ...state.undoSteps.slice(0, -1),
        ...(isEmpty(joined) ? [] : [{ ...last, edit: joined }]),
      ];
    }
    commit(edit, { undoSteps, redoSteps: [] });
  }

  function retrace(from: 'undoSteps' | 'redoSteps', to: typeof from): Step | undefined {
    const state = getState();
    const step = state[from].at(-1);
    if (!step) return undefined;
    const wayBack = { label: step.label, edit: inverseOf(state, step.edit) };
    commit(step.edit, { [from]: state[from].slice(0, -1), [to]: [...state[to], wayBack] });
    return step;
  }

  function setView(part: Partial<ViewState>): void {
    setState({ view: { ...getState().view, ...part } });
    outlets.rememberView(getState().view);
  }

  return {
    getState,
    getInitialState,
    subscribe,
    change,
    undo: () => retrace('undoSteps', 'redoSteps'),
    redo: () => retrace('redoSteps', 'undoSteps'),
    setDetails: (details) => commit({}, {}, details),
    setView,
    selectMark(mark) {
      if (mark && mark.page !== getState().view.page) setView({ page: mark.page });
      if (mark?.id !== getState().selectedMarkId) setState({ selectedMarkId: mark?.id });
    },
  };
}
