import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/providers/services-context';

import { useDoseDate } from './use-session';

/** Opens the day or the check-up of a tapped notification. */
export function useOpenRequests(): void {
  const { openRequestStore } = useServices();
  const { target } = useStore(openRequestStore);
  const today = useDoseDate();

  useEffect(() => {
    if (target === null) return;
    openRequestStore.setState({ target: null });
    if (target.type === 'checkup') router.push(`/checkup/${target.id}`);
    else if (target.date !== today) router.push(`/day/${target.date}`);
    else if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  }, [openRequestStore, target, today]);
}
