import { useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { MILLISECONDS_PER_MINUTE } from '../helpers/calendar';

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE;
}

/** The timestamp of the current minute. It updates each minute and on return to the foreground. */
export function useCurrentMinute(): number {
  const { lifecycle } = useAdapters();
  const [minute, setMinute] = useState(getCurrentMinute);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateMinute() {
      clearTimeout(timer);
      setMinute(getCurrentMinute());
      timer = setTimeout(updateMinute, getCurrentMinute() + MILLISECONDS_PER_MINUTE - Date.now());
    }
    updateMinute();
    const unsubscribe = lifecycle.subscribe(updateMinute);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [lifecycle]);

  return minute;
}
