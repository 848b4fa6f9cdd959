// A form whose one checked field is the reason for a step.
import { reasonSchema } from '@vanward/shared';
import { z } from 'zod';
import { useField, useZodForm } from '../forms';

const schema = z.object({ reason: reasonSchema });

/** `field` is for `ReasonFields`. */
export function useReasonForm(
  label: string,
  onSubmit: (reason: string) => Promise<void>
) {
  const saving = useZodForm(schema, { reason: '' }, ({ reason }) =>
    onSubmit(reason)
  );
  const { ref, value, onChange, frame } = useField({
    control: saving.control,
    name: 'reason',
    label,
  });
  return {
    ...saving,
    field: { ref, label, error: frame.error, value, onChange },
  };
}
