// The way to the server, for uploads and downloads.
import { useMemo } from 'react';
import { useAppDispatch } from '../../store/hooks';

export function useHttp() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => dispatch((_dispatch, _getState, { http }) => http),
    [dispatch]
  );
}
