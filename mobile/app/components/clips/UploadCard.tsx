import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import type { ClipUpload } from '../../../hooks/useClipUpload';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { errorText } from '../../../utils/errors';
import type { AppNavigation } from '../../navigation/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { VideoSurface } from './VideoSurface';

interface UploadCardProps {
  take: string;
  upload: ClipUpload;
  onRetry(): void;
  onRemove(): void;
}

/** Sending the same recording again would get the same answer. */
const FINAL = /^CLIP_(INVALID|TOO_)/;

const ignore = (): void => {};

function Thumbnail({ take }: { take: string }): ReactElement {
  return (
    <View
      testID='take-thumbnail'
      style={[styles.thumbnail, { backgroundColor: useColors().video }]}
    >
      <VideoSurface
        uri={take}
        loop={false}
        playing={false}
        onPicture={ignore}
        onStopped={ignore}
      />
    </View>
  );
}

function Progress({ share }: { share: number }): ReactElement {
  const colors = useColors();
  const percent = Math.min(100, Math.round(share * 100));
  return (
    <>
      <View style={styles.row}>
        <AppText variant='strong' style={styles.grow}>
          {t(percent < 100 ? 'clips.uploading' : 'clips.checking')}
        </AppText>
        <AppText variant='label' color='quiet'>
          {t('clips.percent', { percent })}
        </AppText>
      </View>
      <View
        accessible
        role='progressbar'
        aria-label={t('clips.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.line }]}
      >
        <View
          style={[
            styles.bar,
            { width: `${percent}%`, backgroundColor: colors.accent },
          ]}
        />
      </View>
    </>
  );
}

export function UploadCard({
  take,
  upload,
  onRetry,
  onRemove,
}: UploadCardProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { error, phase } = upload;
  const retryable = error && !FINAL.test(error.code);
  return (
    <Card>
      <View style={styles.row}>
        <Thumbnail take={take} />
        <View style={styles.state}>
          {error ? (
            <View role='alert'>
              <AppText variant='strong' color='redText'>
                {errorText(error)}
              </AppText>
              {retryable && (
                <AppText variant='detail' color='quiet'>
                  {t('clips.kept')}
                </AppText>
              )}
            </View>
          ) : (
            <Progress share={phase === 'finishing' ? 1 : upload.progress} />
          )}
        </View>
      </View>
      {error?.code === 'TERMS_REQUIRED' && (
        <Button
          variant='outlined'
          label={t('clips.readTerms')}
          onPress={() => navigation.navigate('Terms')}
        />
      )}
      <ButtonRow>
        <Button
          variant='outlined'
          tone='red'
          label={t('clips.remove')}
          disabled={phase === 'finishing'}
          onPress={onRemove}
        />
        {retryable && <Button label={t('common.retry')} onPress={onRetry} />}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 42,
    height: 56,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  state: { flex: 1, gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  grow: { flex: 1 },
  bar: { height: 4, borderRadius: RADIUS.round },
});
