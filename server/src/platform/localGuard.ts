import type { IncomingHttpHeaders } from 'node:http';
import type { Config } from './config';
import { sameSecret } from './digest';
import { Refusal } from './refusal';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/i;
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

interface Origin {
  address: string | undefined;
  headers: IncomingHttpHeaders;
}

/** From this machine, addressed to it by a loopback name, and through no proxy. */
export function isFromThisMachine({ address, headers }: Origin): boolean {
  return (
    LOOPBACK_ADDRESS.test(address ?? '') &&
    LOOPBACK_HOST.test(headers.host ?? '') &&
    !Object.keys(headers).some(name => PROXY_HEADER.test(name))
  );
}

/** Local mode shows sign-in codes, so anyone else needs the pairing secret. */
export function guardLocalMode(
  config: Config,
  origin: Origin,
  secret: unknown
): void {
  if (!config.local || isFromThisMachine(origin)) return;
  const paired =
    config.PAIRING_SECRET !== undefined &&
    typeof secret === 'string' &&
    sameSecret(secret, config.PAIRING_SECRET);
  if (!paired) {
    throw new Refusal(
      'UNAUTHENTICATED',
      'Local mode answers only this machine and paired phones.'
    );
  }
}
