import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../../locales';
import { useAppSelector } from '../../../store/hooks';
import type { Absence } from '../../../store/loungeMoments';
import { errorText } from '../../../utils/errors';
import { EmptyState } from '../EmptyState';
import { Spinner } from '../Spinner';
import { HomeBar } from './HomeBar';
import { PlusUpsell } from './PlusUpsell';

interface NoMomentProps {
  absence: Absence;
  onRetry(): void;
}

function Reason({ absence, onRetry }: NoMomentProps): ReactElement {
  const error = useAppSelector(state => state.lounge.error);
  switch (absence) {
    case 'loading':
      return <Spinner />;
    case 'limit':
      return <PlusUpsell />;
    case 'offline':
      return (
        <EmptyState
          icon='wifi'
          title={t('lounge.offline.title')}
          hint={t('lounge.offline.hint')}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon='exclamation-circle'
          title={t('common.failed')}
          hint={errorText(error)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
    case 'empty':
      return (
        <EmptyState
          icon='moon-o'
          title={t('lounge.empty.title')}
          hint={t('lounge.empty.hint')}
          action={{ label: t('lounge.empty.action'), onPress: onRetry }}
        />
      );
  }
}

/** The Lounge with nothing to play. */
export function NoMoment(props: NoMomentProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <>
      <HomeBar fill='surface' />
      <View style={[styles.content, { paddingBottom }]}>
        <Reason {...props} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
