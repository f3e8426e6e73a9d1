import type { ReactElement } from 'react';
import { useLimits } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { t } from '../../locales';
import { useAppDispatch } from '../../store/hooks';
import { refreshMe } from '../../store/sessionActions';
import { ClipRecorder } from '../components/clips/ClipRecorder';
import type { ScreenProps } from '../navigation/types';

export function RecorderScreen({
  route,
  navigation,
}: ScreenProps<'Recorder'>): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return (
    <ClipRecorder
      kind='lounge'
      maxSec={useLimits().clipMaxSec}
      title={t('clips.loungeTitle')}
      hint={t(route.params?.first ? 'clips.firstHint' : 'clips.loungeHint')}
      submitLabel={t('clips.useClip')}
      onClose={navigation.goBack}
      onUploaded={async () => {
        dispatch(refreshMe());
        toast.show(t('clips.status.sent'));
        navigation.goBack();
      }}
    />
  );
}
