import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';
import { t } from '../locales';
import {
  useMakeShareLinkMutation,
  useRevokeShareLinkMutation,
  useShareLinkQuery,
} from '../services/api/lounge';
import { serverUrl } from '../services/server';
import { useToast } from './useToast';

export interface ShareLinkControl {
  link: string | null;
  busy: boolean;
  make(): void;
  revoke(): void;
  send(): void;
  copy(): void;
}

export function useShareLink(): ShareLinkControl {
  const toast = useToast();
  const { data, isLoading } = useShareLinkQuery();
  const [make, making] = useMakeShareLinkMutation();
  const [revoke, revoking] = useRevokeShareLinkMutation();
  const link = data?.code ? serverUrl(`/?share=${data.code}`) : null;

  const copy = (): void =>
    void Clipboard.setStringAsync(link ?? '').then(
      () => toast.show(t('lounge.share.copied')),
      toast.error
    );

  return {
    link,
    busy: isLoading || making.isLoading || revoking.isLoading,
    make: () => void make().unwrap().catch(toast.error),
    revoke: () => void revoke().unwrap().catch(toast.error),
    // Desktop browsers have no share sheet.
    send: () =>
      void Share.share({ message: t('lounge.share.message', { link }) }).catch(
        (error: Error) => error.name !== 'AbortError' && copy()
      ),
    copy,
  };
}
