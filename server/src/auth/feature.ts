import { DAY_MS, MINUTE_MS } from '@lvm/core';
import { authRoutes } from '@lvm/core/wire';
import type { Feature } from '../platform/feature';
import type { Rate } from '../platform/limiter';
import { mailSender, smsSender } from '../platform/mail';
import { scopeOf } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { transact } from '../platform/transact';
import {
  CODE_MINUTES,
  dropExpiredCodes,
  hashContact,
  issueCode,
} from './codes';
import { readContact } from './contact';
import { signOut } from './sessions';
import { signIn } from './signIn';

const WINDOW_MS = 10 * MINUTE_MS;
const RATES = {
  contact: { name: 'codes-by-contact', calls: 5, perMs: WINDOW_MS },
  contactDaily: { name: 'codes-by-contact-daily', calls: 20, perMs: DAY_MS },
  address: { name: 'codes-by-address', calls: 100, perMs: WINDOW_MS },
  checks: { name: 'checks-by-address', calls: 300, perMs: WINDOW_MS },
} satisfies Record<string, Rate>;

export function authFeature(): Feature {
  return {
    register({ route, platform }) {
      const { config, limit, log } = platform;
      const senders = { email: mailSender(config), phone: smsSender(config) };

      route(authRoutes.requestCode, async call => {
        await limit(RATES.address, call.request.ip);
        const contact = readContact(call.body.contact, call.body.country);
        const send = senders[contact.kind];
        if (!send && !config.local) {
          const message = `This server cannot send codes by ${contact.kind}.`;
          throw new Refusal('INVALID_INPUT', message);
        }
        const key = hashContact(call, contact.address);
        await limit(RATES.contact, key);
        await limit(RATES.contactDaily, key);
        const code = await issueCode(call, contact.address);
        await send?.({
          to: contact.address,
          subject: 'Your Live Video Meeting code',
          text: `${code} is your Live Video Meeting code. It works once, for ${CODE_MINUTES} minutes.`,
        }).catch((error: Error) => {
          // A mail server's complaint may quote the address.
          const reason = error.message.replaceAll(contact.address, '[contact]');
          throw new Error(`The code was not sent: ${reason}`);
        });
        if (!config.local) return {};
        log.info(`Sign-in code: ${code}`);
        return { localCode: code };
      });

      route(authRoutes.verify, async ({ body, request }) => {
        await limit(RATES.checks, request.ip);
        const { address } = readContact(body.contact, body.country);
        return signIn(platform, address, body);
      });

      route(authRoutes.signOut, async ({ member, sessionId }) => {
        await transact(platform, [member.id], tx => signOut(tx, sessionId));
        return {};
      });
    },
    sweep: platform => dropExpiredCodes(scopeOf(platform)),
  };
}
