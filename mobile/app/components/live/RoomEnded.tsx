import type { ReactElement } from 'react';
import { t } from '../../../locales';
import type { Ending } from '../../../services/live/visit';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface RoomEndedProps {
  ending: Ending;
  onDone(): void;
  onRejoin(): void;
  onReport?(): void;
}

function explain(ending: Ending): { title: string; hint: string } {
  switch (ending) {
    case 'left':
    case 'closed':
    case 'moved':
    case 'removed':
    case 'timeout':
      return { title: t(`live.ended.${ending}`), hint: t('live.ended.hint') };
    default:
      return { title: t('live.ended.refused'), hint: t(`errors.${ending}`) };
  }
}

export function RoomEnded({
  ending,
  onDone,
  onRejoin,
  onReport,
}: RoomEndedProps): ReactElement {
  return (
    <EmptyState
      icon='video-camera'
      {...explain(ending)}
      action={{ label: t('common.done'), onPress: onDone }}
    >
      {(ending === 'timeout' || ending === 'moved') && (
        <Button
          variant='plain'
          label={t('live.ended.rejoin')}
          onPress={onRejoin}
        />
      )}
      {onReport && (
        <Button
          variant='plain'
          tone='red'
          label={t('live.report')}
          onPress={onReport}
        />
      )}
    </EmptyState>
  );
}
