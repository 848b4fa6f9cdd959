// A form checked by a shared schema, which also shows what the server refuses.
import { zodResolver } from '@hookform/resolvers/zod';
import { explainIssue } from '@vanward/shared';
import { useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { z } from 'zod';
import { changedFields } from '../../helpers/differences';
import { errorMessage } from '../../helpers/words/errorMessage';
import { useLocaleHold } from '../../hooks/useLocaleHold';
import { ApiError } from '../../services/ApiError';
import { unfocusedFault } from './unfocusedFault';

z.config({ customError: explainIssue });

/** A form that edits a stored record must send only `changes`, or it would undo what a colleague saved while it was open. */
export function useZodForm<Values extends FieldValues, Output extends object>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (values: Output, changes: Partial<Output>) => unknown,
  /** Completes the values before they are checked. It must not reject. */
  prepare?: (form: UseFormReturn<Values, unknown, Output>) => Promise<unknown>
) {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting, isDirty, errors } = form.formState;
  const [preparing, setPreparing] = useState(false);
  const busy = preparing || isSubmitting;
  useLocaleHold(isDirty);

  function showFailure(error: unknown) {
    const faults = Object.entries(
      error instanceof ApiError ? error.fields : {}
    ).filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, message] of faults) {
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
    if (faults.length === 0)
      form.setError('root', { message: errorMessage(error) });
  }

  const checkAndSend = form.handleSubmit(async values => {
    const opened = schema.safeParse(form.formState.defaultValues).data ?? {};
    try {
      await onSubmit(values, changedFields(opened, values));
    } catch (error) {
      showFailure(error);
    }
  });

  async function submit() {
    if (prepare) {
      setPreparing(true);
      await prepare(form);
      setPreparing(false);
    }
    await checkAndSend();
  }

  return {
    form,
    control: form.control,
    submit: () => {
      if (!busy) void submit();
    },
    busy,
    dirty: isDirty,
    /** A failure that belongs to no field, or to one that the form cannot bring into view. */
    failure: errors.root?.message ?? unfocusedFault(errors),
  };
}
