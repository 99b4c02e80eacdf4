import { Redirect } from 'expo-router';
import { useAppSelector } from '../../store/hooks';
import { selectHasAccess, selectIsOnboarded } from '../account/selectors';
import { StackLayout } from './StackLayout';

/**
 * Redirects instead of being a protected route, because the router ignores a link to one of those.
 * That would leave no way back from a workout during which the subscription lapsed.
 */
export function SubscribedLayout() {
  const hasAccess = useAppSelector(selectHasAccess);
  const isOnboarded = useAppSelector(selectIsOnboarded);

  if (!hasAccess) return <Redirect href="/paywall" />;
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return <StackLayout />;
}
