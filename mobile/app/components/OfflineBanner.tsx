import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { t } from '../../locales';
import { Banner } from './Banner';

export function OfflineBanner(): ReactElement | null {
  return useOnline() ? null : (
    <Banner tone='warning' icon='wifi' text={t('common.offline')} />
  );
}
