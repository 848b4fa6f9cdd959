// Where the organisation's present time lies in the grid, if it does.
import { minuteOn } from '../../../../helpers/taskWindow';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useNow } from '../../../../hooks/useNow';
import { heightAt, type Band } from '../layout/bands';

export function useNowPlace(bands: readonly Band[]) {
  const { timezone } = useOrganisation();
  const now = useNow();
  return bands
    .flatMap(band => {
      const minute = minuteOn(band.date, now, timezone);
      return !band.listed && minute >= band.from && minute < band.to
        ? { minute, top: band.top + heightAt(band, minute) }
        : [];
    })
    .at(-1);
}
