// Gives a typed address its pin without a suggestion being chosen, where the match leaves no doubt.
import { geocodeApi } from '@vanward/shared';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useHttp } from '../../hooks/server/useHttp';
import { addressOf, type AddressValue } from './addressValue';

/** The look-up gives null for an address that has a pin already, or that is not certain. */
export function useExactAddress() {
  const http = useHttp();
  return async ({ text, pin }: AddressValue) => {
    if (pin || !text.trim()) return null;
    // Without an answer the address has no pin, which its form points out.
    const verdict = await http
      .call(geocodeApi.verdict, { body: { query: text } })
      .catch(() => null);
    return verdict?.quality === 'exact' && verdict.result
      ? addressOf(verdict.result)
      : null;
  };
}

/** A `prepare` for `useZodForm`, so that an address can be typed and saved at once. */
export function useAddressesBeforeSaving(...names: string[]) {
  const findExact = useExactAddress();
  return <Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>
  ) =>
    Promise.all(
      (names as Path<Values>[]).map(async name => {
        const current = () => form.getValues(name) as AddressValue;
        const { text } = current();
        const found = await findExact(current());
        if (found && current().text === text && !current().pin)
          form.setValue(name, found as never, { shouldDirty: true });
      })
    );
}
