import { LocalBilling } from './LocalBilling';
import type { Billing } from './types';

/** A store's own billing is plugged in here. */
export const billing: Billing = new LocalBilling();
