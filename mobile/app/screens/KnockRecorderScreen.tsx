import type { ReactElement } from 'react';
import { useSpark } from '../../hooks/useSparks';
import { t } from '../../locales';
import { EmptyState } from '../components/EmptyState';
import { KnockComposer } from '../components/knocks/KnockComposer';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/types';

export function KnockRecorderScreen({
  route,
  navigation,
}: ScreenProps<'KnockRecorder'>): ReactElement {
  const spark = useSpark(route.params.sparkId);
  if (spark.data) {
    return (
      <KnockComposer
        spark={spark.data}
        onSent={({ id }) => navigation.replace('KnockWaiting', { knockId: id })}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <Screen title={t('knocks.knock')}>
      {spark.gone ? (
        <EmptyState
          icon='chain-broken'
          title={t('knocks.recorder.gone')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryView query={spark}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
