// Saves a setting that the learnt times depend on, and reads them again.
import { learningApi, type Organisation } from '@vanward/shared';
import { useAppDispatch } from '../../../../store/hooks';
import { refreshQueries } from '../../../../store/queryCache';
import { useOrganisationUpdate } from '../useOrganisationUpdate';

export function useLearningUpdate() {
  const update = useOrganisationUpdate();
  const dispatch = useAppDispatch();
  return async (
    changes: Partial<Pick<Organisation, 'learnTimes' | 'paces'>>
  ) => {
    await update(changes);
    dispatch(refreshQueries([learningApi.durations, learningApi.paces]));
  };
}
