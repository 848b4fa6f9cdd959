// A checklist as its form holds it, with each question's choices on lines of their own.
import {
  checklistSchema,
  type Checklist,
  type Question,
} from '@vanward/shared';
import type { Control } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';

type QuestionValues = Omit<Question, 'choices'> & { choices: string };
type ChecklistValues = Omit<Checklist, 'questions'> & {
  questions: QuestionValues[];
};
export type ChecklistControl = Control<ChecklistValues, unknown, Checklist>;

const toQuestion = ({ choices, ...question }: QuestionValues): Question =>
  question.kind === 'choice'
    ? { ...question, choices: choices.match(/\S.*/g) ?? [] }
    : question;

export const checklistFormSchema = z
  .custom<ChecklistValues>()
  .transform((values): Checklist => ({
    ...values,
    questions: values.questions.map(toQuestion),
  }))
  .pipe(checklistSchema);

export const blankQuestion = (): QuestionValues => ({
  id: uuid(),
  label: '',
  kind: 'tick',
  required: true,
  choices: '',
});

export const toChecklistValues = (checklist?: Checklist): ChecklistValues =>
  checklist
    ? {
        ...checklist,
        questions: checklist.questions.map(question => ({
          ...question,
          choices: question.choices?.join('\n') ?? '',
        })),
      }
    : { id: uuid(), name: '', questions: [blankQuestion()] };
