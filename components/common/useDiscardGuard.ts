import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface DiscardGuard {
  /** True after the user has tried to leave with changes. */
  isAsking: boolean;
  /** Leaves the screen whether or not there are changes. */
  closeScreen: () => void;
}

/** Keeps the screen open while it `hasChanges`, until `closeScreen` is called. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [status, setStatus] = useState<'editing' | 'asking' | 'closing'>('editing');
  usePreventRemove(hasChanges && status !== 'closing', () => setStatus('asking'));
  useEffect(() => {
    if (status === 'closing') navigation.goBack();
  }, [status, navigation]);
  return { isAsking: status === 'asking' && hasChanges, closeScreen: () => setStatus('closing') };
}
