import { create } from 'zustand';

import type { Parsed } from '@/model/parsed';
import { newId } from '@/utils/newId';

import type { ButtonKind } from '../Button';
import type { IconName } from '../Icon';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconName;
  color?: string;
  /** It leads somewhere, and is not one of the choices. */
  isAction?: boolean;
}

interface Wording {
  title: string;
  message?: string;
}

export interface ButtonQuestion<T> extends Wording {
  answers: { value: T; label: string; kind?: ButtonKind }[];
}

export interface ListQuestion<T> extends Wording {
  options: Option<T>[];
  selected?: T;
}

export interface TextQuestion<T> extends Wording {
  label: string;
  initial: string;
  parse(text: string): Parsed<T>;
}

type Question<T> = ButtonQuestion<T> | ListQuestion<T> | TextQuestion<T>;

export interface Answerable {
  /** With no value, the user has cancelled. */
  answer(value?: unknown): void;
}

export const useQuestion = create<{ question?: Question<unknown> & Answerable & { id: string } }>(
  () => ({}),
);

/** Asks in a dialog, with buttons, a list or a text field. Resolves to nothing when cancelled. */
export function ask<T>(question: Question<T>): Promise<T | undefined> {
  useQuestion.getState().question?.answer();
  return new Promise((resolve) => {
    function answer(value?: unknown): void {
      useQuestion.setState({ question: undefined });
      resolve(value as T | undefined);
    }
    useQuestion.setState({ question: { ...question, answer, id: newId() } });
  });
}

export async function confirmLoss(
  title: string,
  message: string,
  label: string = 'Delete',
): Promise<boolean> {
  return (
    (await ask({ title, message, answers: [{ value: true, label, kind: 'danger' }] })) ?? false
  );
}
