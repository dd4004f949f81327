import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getCurrentCivilDate } from '@/domain/schedules/dates';

/** No event reports midnight or a change of time zone, so the date is read again this often. */
const POLL_INTERVAL_MS = 30_000;

/** Returns the phone's civil date as `YYYY-MM-DD`. */
export function useToday(): string {
  const [today, setToday] = useState(getCurrentCivilDate);
  useEffect(() => {
    const updateToday = (): void => setToday(getCurrentCivilDate());
    const timer = setInterval(updateToday, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return today;
}
