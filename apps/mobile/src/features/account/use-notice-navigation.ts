import { router } from 'expo-router';
import { useEffect } from 'react';
import { usePorts } from '../../session/context';

/** Opens the route of each notice that the user taps. */
export function useNoticeNavigation(): void {
  const { push } = usePorts();
  useEffect(
    () =>
      push?.onMessage(({ href }) => {
        if (href) router.navigate(href);
      }),
    [push],
  );
}
