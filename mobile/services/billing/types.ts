import type { Plan, Subscription } from '@lvm/core';

export interface Offer {
  plan: Plan;
  /** As the store writes it, in the member's currency. */
  price: string;
}

/** An app store's billing. Receipts go to the server, which alone grants Plus. */
export interface Billing {
  /** False for a stand-in, whose prices are samples. */
  charges: boolean;
  listPlans(): Promise<Offer[]>;
  /** The receipt, or null if the member backed out. */
  purchase(plan: Plan): Promise<string | null>;
  /** Receipts of earlier purchases. */
  restore(): Promise<string[]>;
  /** Lets the member cancel or resume. A receipt, if the change is known at once. */
  manage(subscription: Subscription): Promise<string | null>;
}
