import { goBack } from '../../components/navigation';
import { Screen } from '../../components/ui/Screen';
import { HistorySection } from './HistorySection';

/** History outside the Train tab, which a lapsed subscriber cannot open. */
export function HistoryScreen() {
  return (
    <Screen title="History" onBack={goBack} isScrollable={false}>
      <HistorySection />
    </Screen>
  );
}
