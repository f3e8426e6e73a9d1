import type { Subscription } from '@lvm/core';
import type { ReactElement } from 'react';
import { useLimits } from '../../hooks/useMe';
import { useOnline } from '../../hooks/useOnline';
import { usePlus } from '../../hooks/usePlus';
import { t } from '../../locales';
import { useOffersQuery, useSubscriptionQuery } from '../../services/api/plus';
import { billing } from '../../services/billing';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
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
      {waiting && <Banner text={t('plus.waiting')} />}
      <PlusStatus
        subscription={subscription}
        limits={useLimits()}
        busy={busy === 'manage'}
        onManage={() => manage(subscription)}
      />
      {status === null && (
        <AppText variant='display' role='heading'>
          {t('plus.headline')}
        </AppText>
      )}
      <PlusPerks />
      {mayBuy && !onSale && <Banner text={t('plus.notOnSale')} />}
      {mayBuy && onSale && (
        <QueryView query={offers}>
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
