// What a firm asks of its drivers at the door.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { MIN_REASON_LENGTH, reasonTooShort } from '../../rules/taskStates';
import { hasOwnIds, idSchema, requiredText, text } from '../fields';

const QUESTION_KINDS = ['tick', 'number', 'text', 'choice'] as const;
export const MAX_QUESTIONS = 50;

export const questionSchema = z
  .object({
    id: idSchema,
    label: requiredText(200, withError('Enter the question')),
    kind: z.enum(
      QUESTION_KINDS,
      withError('Choose tick, number, text or choice')
    ),
    required: z.boolean(),
    /** For the kind `choice`. */
    choices: z
      .array(requiredText(80, withError('Name the choice')))
      .max(20, withError('Give at most 20 choices'))
      .optional(),
  })
  .refine(
    ({ kind, choices }) => kind !== 'choice' || new Set(choices).size > 1,
    {
      path: ['choices'],
      ...withError('Give at least two choices'),
    }
  );
export type Question = z.infer<typeof questionSchema>;

export const checklistSchema = z.object({
  id: idSchema,
  name: requiredText(80, withError('Name the checklist')),
  questions: z
    .array(questionSchema)
    .min(1, withError('Add a question'))
    .max(
      MAX_QUESTIONS,
      withError('Ask at most {max} questions', { max: MAX_QUESTIONS })
    )
    .refine(hasOwnIds, withError('Give each question an id of its own')),
});
export type Checklist = z.infer<typeof checklistSchema>;

export const requirementsSchema = z.object({
  signatureRequired: z.boolean(),
  photoRequired: z.boolean(),
  scanRequired: z.boolean(),
  /** One of the firm's `checklists`. One that has been deleted asks nothing. */
  checklistId: idSchema.nullable(),
});
export type Requirements = z.infer<typeof requirementsSchema>;

export const NO_REQUIREMENTS: Requirements = {
  signatureRequired: false,
  photoRequired: false,
  scanRequired: false,
  checklistId: null,
};

export const MAX_FAIL_REASONS = 30;

export const failReasonChoiceSchema = z.object({
  label: text(80).min(MIN_REASON_LENGTH, { error: reasonTooShort }),
  photoRequired: z.boolean(),
});
export type FailReasonChoice = z.infer<typeof failReasonChoiceSchema>;
