// Lets the keyboard bring the focus to a part of the calendar, even one that is not drawn yet.
import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useWatched } from '../../../helpers/watched';
import { useCalendar } from './calendarContext';

/** Gives the props for the part's button. */
export function useFollowed(id: string) {
  const { followedId } = useCalendar();
  const ref = useRef<View>(null);
  const followed = useWatched(followedId, found => found === id);
  useEffect(() => {
    if (followed) ref.current?.focus();
  }, [followed]);
  return { ref, onBlur: () => followedId.get() === id && followedId.set(null) };
}
