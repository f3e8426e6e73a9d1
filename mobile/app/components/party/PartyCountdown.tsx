import { SECOND_MS } from '@lvm/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';

function clockFace(ms: number): string {
  const seconds = Math.ceil(ms / SECOND_MS);
  return new Date(seconds * SECOND_MS).toISOString().slice(11, 19);
}

export function PartyCountdown({ msLeft }: { msLeft: number }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState icon='moon-o' title={t('party.startsIn')}>
        <AppText
          variant='display'
          color='accentText'
          role='timer'
          maxFontSizeMultiplier={1.2}
          style={styles.clock}
        >
          {clockFace(msLeft)}
        </AppText>
        <AppText color='quiet' center>
          {t('party.about')}
        </AppText>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  clock: {
    fontSize: 48,
    lineHeight: 58,
    marginBottom: SPACE.sm,
    fontVariant: ['tabular-nums'],
  },
});
