import type { Billing, Entitlement, Plan } from '@muster/mobile/ports/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { formatLocalReceipt } from '../local-receipt';

const RECEIPT_KEY = 'dev.billing.receipt';

const PLANS: Plan[] = [
  { id: 'yearly', title: 'Yearly', price: '$119.99', period: 'year' },
  { id: 'monthly', title: 'Monthly', price: '$14.99', period: 'month' },
];

async function readEntitlement(): Promise<Entitlement | null> {
  const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
  return receipt === null ? null : { receipt };
}

/** Every purchase succeeds, charges nothing and is stored on the device. */
export const localBilling: Billing = {
  getPlans: async () => PLANS,
  async purchase(planId) {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Error(`Unknown planId "${planId}".`);
    const paidUntil = dayjs().add(1, plan.period).toDate();
    const receipt = formatLocalReceipt({ purchaseId: randomUUID(), paidUntil });
    await AsyncStorage.setItem(RECEIPT_KEY, receipt);
    return { receipt };
  },
  restore: readEntitlement,
  getEntitlement: readEntitlement,
};
