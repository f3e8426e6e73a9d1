import type { Plan } from '@lvm/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import type { Offer } from '../../../services/billing/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Tappable } from '../Tappable';

interface PlanPickerProps {
  offers: Offer[];
  busy: boolean;
  disabled: boolean;
  onBuy(plan: Plan): void;
}

export function PlanPicker({
  offers,
  busy,
  disabled,
  onBuy,
}: PlanPickerProps): ReactElement {
  const colors = useColors();
  const [picked, setPicked] = useState<Plan>('monthly');
  const chosen = offers.find(offer => offer.plan === picked) ?? offers[0];
  return (
    <>
      <View role='radiogroup' aria-label={t('plus.title')} style={styles.plans}>
        {offers.map(offer => (
          <Tappable
            key={offer.plan}
            role='radio'
            aria-checked={offer === chosen}
            onPress={() => setPicked(offer.plan)}
            style={[
              styles.plan,
              offer === chosen
                ? {
                    borderColor: colors.goldText,
                    backgroundColor: colors.goldWash,
                  }
                : { borderColor: colors.line, backgroundColor: colors.surface },
            ]}
          >
            <AppText variant='label' center>
              {t(`plus.plans.${offer.plan}`)}
            </AppText>
            <AppText variant='title' center>
              {offer.price}
            </AppText>
            <AppText variant='detail' center>
              {t(`plus.every.${offer.plan}`)}
            </AppText>
          </Tappable>
        ))}
      </View>
      {chosen && (
        <View style={styles.buy}>
          <Button
            tone='gold'
            icon='star'
            label={t('plus.buy', { plan: t(`plus.plans.${chosen.plan}`) })}
            busy={busy}
            disabled={disabled}
            onPress={() => onBuy(chosen.plan)}
          />
          <AppText variant='detail' color='quiet' center>
            {t('plus.terms', {
              price: chosen.price,
              every: t(`plus.every.${chosen.plan}`),
            })}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // With large text or long prices the cards wrap, so that no price is broken.
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  plan: {
    flexGrow: 1,
    minWidth: '31%',
    gap: 2,
    paddingVertical: SPACE.md,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  buy: { gap: SPACE.sm },
});
