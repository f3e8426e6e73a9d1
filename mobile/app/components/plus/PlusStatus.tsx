import type { Subscription } from '@lvm/core';
import type { ReactElement } from 'react';
import { useLimits } from '../../../hooks/useMe';
import { t } from '../../../locales';
import { formatDate } from '../../../utils/dates';
import { AppText } from '../AppText';
import { PlusHero } from './PlusHero';

/** Where the member's Plus stands, or what it is for if they never had it. */
export function PlusStatus({
  subscription: { plan, status, currentPeriodEnd },
}: {
  subscription: Subscription;
}): ReactElement {
  const { likesLeft, likesPerDay } = useLimits();
  if (!plan || !status || !currentPeriodEnd) {
    return (
      <PlusHero title={t('plus.headline')} running={false}>
        <AppText center>{t('plus.pitch')}</AppText>
      </PlusHero>
    );
  }
  return (
    <PlusHero
      title={t(`plus.status.${status}`)}
      running={status === 'active' || status === 'canceled'}
    >
      <AppText center>
        {t(`plus.period.${status}`, {
          plan: t(`plus.plans.${plan}`),
          date: formatDate(currentPeriodEnd),
        })}
      </AppText>
      <AppText variant='label' color='goldText' center>
        {t('plus.likesToday', { left: likesLeft, limit: likesPerDay })}
      </AppText>
    </PlusHero>
  );
}
