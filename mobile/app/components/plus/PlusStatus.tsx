import type { Limits, Subscription } from '@lvm/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { formatDate } from '../../../utils/dates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';
import { Icon } from '../Icon';

interface PlusStatusProps {
  subscription: Subscription;
  limits: Limits;
  busy: boolean;
  onManage(): void;
}

export function PlusStatus({
  subscription,
  limits,
  busy,
  onManage,
}: PlusStatusProps): ReactElement | null {
  const colors = useColors();
  const [asking, setAsking] = useState(false);
  const { plan, status, currentPeriodEnd, providerRef } = subscription;
  if (!plan || !status || !currentPeriodEnd) return null;
  const date = formatDate(currentPeriodEnd);
  const running = status === 'active' || status === 'canceled';
  return (
    <Card style={running && { backgroundColor: colors.goldWash }}>
      <View style={styles.headline}>
        <Icon name={running ? 'star' : 'star-o'} size={20} color='goldText' />
        <AppText variant='title' role='heading'>
          {t(`plus.status.${status}`)}
        </AppText>
      </View>
      <View>
        <AppText>
          {t(`plus.period.${status}`, { plan: t(`plus.plans.${plan}`), date })}
        </AppText>
        <AppText>
          {t('plus.likesToday', {
            left: limits.likesLeft,
            limit: limits.likesPerDay,
          })}
        </AppText>
      </View>
      {providerRef && status !== 'expired' && (
        <Button
          compact
          variant='outlined'
          tone='gold'
          busy={busy}
          label={t(
            status === 'active' ? 'plus.cancel' : `plus.manage.${status}`
          )}
          onPress={status === 'active' ? () => setAsking(true) : onManage}
        />
      )}
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('plus.cancelTitle')}
        body={t('plus.cancelBody', { date })}
        confirmLabel={t('plus.cancel')}
        cancelLabel={t('plus.keep')}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          onManage();
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
