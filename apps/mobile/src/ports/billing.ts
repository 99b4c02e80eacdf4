export interface Plan {
  id: string;
  title: string;
  /** Formatted by the store, in the user's currency. */
  price: string;
  period: 'month' | 'year';
}

/** Proof of a purchase. It gives no access until the server has verified `receipt`. */
export interface Entitlement {
  receipt: string;
}

export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Resolves to null when the user cancels. */
  purchase(planId: string): Promise<Entitlement | null>;
  /** Asks the store, which may ask the user to sign in. */
  restore(): Promise<Entitlement | null>;
  /** Reads what the device holds, without any prompt. */
  getEntitlement(): Promise<Entitlement | null>;
}
