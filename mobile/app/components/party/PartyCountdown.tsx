import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import { hoursMinutesAndSeconds } from '../../../utils/dates';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';

export function PartyCountdown({ msLeft }: { msLeft: number }): ReactElement {
  return (
    <EmptyState icon='moon-o' title={t('party.startsIn')}>
      <AppText
        variant='display'
        color='accentText'
        role='timer'
        style={styles.clock}
      >
        {hoursMinutesAndSeconds(msLeft)}
      </AppText>
      <AppText color='quiet' center>
        {t('party.about')}
      </AppText>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  clock: {
    fontSize: 48,
    lineHeight: 58,
    marginBottom: SPACE.sm,
    fontVariant: ['tabular-nums'],
  },
});
