import { useEffect } from 'react';
import { goBack } from '../../../components/navigation';
import { LoadingState } from '../../../components/ui/LoadingState';
import { Screen } from '../../../components/ui/Screen';
import { usePorts } from '../../../session/context';

/**
 * The relay's return address. A web pop-up is closed by its opener. On Android the router opens
 * this route over the sign-in screen, which receives the result itself.
 */
export function AppleReturnScreen() {
  const { appleAuthorizer } = usePorts();
  useEffect(() => {
    if (!appleAuthorizer.completePopup()) goBack();
  }, [appleAuthorizer]);

  return (
    <Screen title="Signing in">
      <LoadingState />
    </Screen>
  );
}
