import { Redirect, Stack } from 'expo-router';
import { Provider } from 'react-redux';
import { STACK_SCREEN_OPTIONS } from '../../components/navigation';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen, StatusBannerContext } from '../../components/ui/Screen';
import { ServicesContext, useServices, useSessionState } from '../../session/context';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { selectLastSyncAt, selectServerUser, selectSyncFailure } from '../../sync/status-slice';
import { selectHasAccess, selectIsOnboarded } from '../account/selectors';
import { useNoticeNavigation } from '../account/use-notice-navigation';
import { StatusBanner } from '../sync/StatusBanner';

/** After a sign-in, screens wait for the first pull to succeed or fail. A later launch does not. */
function selectHasLocalData(state: RootState): boolean {
  const hasAttemptedSync = selectLastSyncAt(state) !== null || selectSyncFailure(state) !== null;
  return hasAttemptedSync && selectServerUser(state) !== null;
}

/** Routes outside `(subscribed)` stay open to a lapsed subscriber. */
function SessionStack() {
  const hasAccess = useAppSelector(selectHasAccess);
  const isOnboarded = useAppSelector(selectIsOnboarded);
  useNoticeNavigation();

  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="(subscribed)" />
      <Stack.Protected guard={hasAccess && !isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={!hasAccess}>
        <Stack.Screen name="paywall" />
      </Stack.Protected>
      <Stack.Screen name="workout/index" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}

function LocalDataGate() {
  const { synchronize } = useServices();
  const hasLocalData = useAppSelector(selectHasLocalData);
  const failure = useAppSelector(selectSyncFailure);
  if (hasLocalData) {
    return (
      <StatusBannerContext value={<StatusBanner />}>
        <SessionStack />
      </StatusBannerContext>
    );
  }

  return (
    <Screen title="Muster">
      <LoadingState
        errorMessage={failure && 'Connect to the internet once to load your account.'}
        onRetry={() => void synchronize()}
      />
    </Screen>
  );
}

export function SessionLayout() {
  const state = useSessionState();
  if (state.status !== 'signedIn') return <Redirect href="/sign-in" />;
  const { store, services } = state.session;

  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <LocalDataGate />
      </ServicesContext>
    </Provider>
  );
}
