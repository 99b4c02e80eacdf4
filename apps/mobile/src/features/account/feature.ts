import type { Billing } from '../../ports/billing';
import type { Push } from '../../ports/push';
import { appActivated } from '../../store/app-slice';
import type { Feature, FeatureContext } from '../../store/types';
import { ignoreRequestError } from '../../sync/request-error';
import {
  notificationPreferencesChanged,
  notificationSliceDefinition,
  selectNotificationPreferences,
} from './notification-slice';
import { refreshSubscription } from './subscription-actions';

const MORNING_REMINDER = {
  id: 'morning-reminder',
  title: 'Morning muster',
  body: 'Check your readiness and see today’s workout.',
  href: '/',
};

/** Delivers a renewal, or a purchase that the app was killed before it could report. */
function startEntitlementSync({ startListening, dispatch }: FeatureContext, billing: Billing) {
  let deliveredReceipt: string | undefined;

  async function deliverEntitlement() {
    const entitlement = await billing.getEntitlement();
    if (!entitlement || entitlement.receipt === deliveredReceipt) return;
    await dispatch(refreshSubscription(entitlement));
    deliveredReceipt = entitlement.receipt;
  }

  startListening({
    actionCreator: appActivated,
    effect: () => deliverEntitlement().catch(ignoreRequestError),
  });
}

function startMorningReminder({ startListening, getState }: FeatureContext, push: Push) {
  function updateReminder() {
    const { morningReminder, reminderTime } = selectNotificationPreferences(getState());
    return morningReminder
      ? push.schedule({ ...MORNING_REMINDER, trigger: { type: 'daily', ...reminderTime } })
      : push.cancel(MORNING_REMINDER.id);
  }

  startListening({ actionCreator: appActivated, effect: updateReminder });
  startListening({ actionCreator: notificationPreferencesChanged, effect: updateReminder });
}

export const accountFeature: Feature = {
  slices: [notificationSliceDefinition],
  start(context) {
    const { billing, push } = context.services.ports;
    if (billing) startEntitlementSync(context, billing);
    if (push) startMorningReminder(context, push);
  },
  async onSessionEnd({ ports }) {
    await ports.push?.unregister();
    ports.deleteSharedFiles();
  },
};
