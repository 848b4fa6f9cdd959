import { expect, test } from 'vitest';
import { ApiError, UnconfirmedError } from '../ApiError';
import { createOnce } from '../createOnce';

const typed = { name: 'Inn', phone: '123' };
const corrected = { name: 'Inn', phone: '124' };

async function correctAfter(failure: ApiError) {
  const create = createOnce<typeof typed>();
  await expect(create(typed, () => Promise.reject(failure))).rejects.toBe(
    failure
  );
  return create(corrected, async values => values);
}

test('what is edited after a lost answer follows as a change', async () => {
  expect(await correctAfter(new UnconfirmedError())).toEqual({
    created: typed,
    edits: { phone: '124' },
  });
});

test('after a refusal, the corrected values are created', async () => {
  const error = { code: 'invalid', message: 'Check the number' };
  expect(await correctAfter(new ApiError(422, { error }))).toEqual({
    created: corrected,
    edits: {},
  });
});
