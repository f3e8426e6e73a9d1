import type { Subscription } from '@lvm/core';
import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { usePlus } from '../../hooks/usePlus';
import { t } from '../../locales';
import { useOffersQuery, useSubscriptionQuery } from '../../services/api/plus';
import { billing } from '../../services/billing';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ManagePlus } from '../components/plus/ManagePlus';
import { PlanPicker } from '../components/plus/PlanPicker';
import { PlusPerks } from '../components/plus/PlusPerks';
import { PlusStatus } from '../components/plus/PlusStatus';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';

function PlusDetails({
  subscription,
}: {
  subscription: Subscription;
}): ReactElement {
  const { busy, waiting, purchase, restore, manage } = usePlus();
  const offers = useOffersQuery();
  const online = useOnline();
  const { status, onSale } = subscription;
  const mayBuy = status === null || status === 'expired';
  return (
    <>
      {waiting && <Banner rounded text={t('plus.waiting')} />}
      <PlusStatus subscription={subscription} />
      {mayBuy && !onSale && <Banner rounded text={t('plus.notOnSale')} />}
      {mayBuy && onSale && (
        <QueryView section query={offers}>
          {data => (
            <PlanPicker
              offers={data}
              busy={busy === 'purchase'}
              disabled={!online || waiting}
              onBuy={purchase}
            />
          )}
        </QueryView>
      )}
      <PlusPerks />
      <ManagePlus
        subscription={subscription}
        busy={busy === 'manage'}
        onManage={() => manage(subscription)}
      />
      {onSale && (
        <Button
          variant='plain'
          label={t('plus.restore')}
          busy={busy === 'restore'}
          onPress={restore}
        />
      )}
      {onSale && !billing.charges && (
        <AppText variant='detail' color='quiet' center>
          {t('plus.samplePrices')}
        </AppText>
      )}
    </>
  );
}

export function PlusScreen(): ReactElement {
  const query = useSubscriptionQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen scroll title={t('plus.title')}>
      <QueryView query={query}>
        {subscription => <PlusDetails subscription={subscription} />}
      </QueryView>
    </Screen>
  );
}
