import { CommonActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useKnockConsent } from '../../hooks/useKnockConsent';
import { KNOCK_TICK_MS } from '../../hooks/useKnocks';
import { useServerNow } from '../../hooks/useServerNow';
import { t } from '../../locales';
import { useKnockQuery } from '../../services/api/knocks';
import { errorCode } from '../../utils/errors';
import { stateOf } from '../../utils/knocks';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { KnockOutcome } from '../components/knocks/KnockOutcome';
import { KnockWait } from '../components/knocks/KnockWait';
import { QueryView } from '../components/QueryView';
import { ReportSparkButton } from '../components/safety/ReportButton';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/types';

export function KnockWaitingScreen({
  route,
  navigation,
}: ScreenProps<'KnockWaiting'>): ReactElement {
  const { knockId } = route.params;
  const query = useKnockQuery(knockId);
  const now = useServerNow(KNOCK_TICK_MS);
  const gone = errorCode(query.error) === 'NOT_FOUND';
  const state = query.data && !gone ? stateOf(query.data, now) : undefined;
  const waiting = state === 'screening' || state === 'waiting';
  // Word of the Accept can come before its ring, so the self view and consent outlast it.
  const consent = useKnockConsent(knockId, waiting || state === 'joinable');
  const ringDue = state === 'joinable' && consent.msLeft > 0;

  // Once a room lies over it, it is done: leaving that room leads to the chat.
  useEffect(
    () =>
      navigation.addListener('state', ({ data: { state: stack } }) => {
        if (stack.routes.at(-1)?.name !== 'Room') return;
        const routes = stack.routes.filter(({ key }) => key !== route.key);
        if (routes.length === stack.routes.length) return;
        const index = routes.length - 1;
        navigation.dispatch(CommonActions.reset({ ...stack, routes, index }));
      }),
    [navigation, route.key]
  );

  return (
    <Screen
      scroll
      title={t(waiting ? 'knocks.waiting.title' : 'knocks.knock')}
      right={
        query.data &&
        !gone && (
          <ReportSparkButton
            person={query.data.to}
            sparkId={query.data.sparkId}
          />
        )
      }
      footer={
        <Button
          variant='outlined'
          label={t('knocks.waiting.leave')}
          onPress={navigation.goBack}
        />
      }
    >
      {gone ? (
        <EmptyState icon='chain-broken' title={t('knocks.recorder.gone')} />
      ) : (
        <QueryView query={query}>
          {knock =>
            waiting || ringDue ? (
              <KnockWait knock={knock} consent={consent} />
            ) : (
              state && <KnockOutcome knock={knock} state={state} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
