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
import { Card } from '../Card';

interface UploadCardProps {
  upload: ClipUpload;
  onRetry(): void;
  onRemove(): void;
}

/** Sending the same recording again would get the same answer. */
const FINAL = /^CLIP_(INVALID|TOO_)/;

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
  upload,
  onRetry,
  onRemove,
}: UploadCardProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { error, phase } = upload;
  const retryable = error && !FINAL.test(error.code);
  return (
    <Card style={styles.card}>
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
      {error?.code === 'TERMS_REQUIRED' && (
        <Button
          variant='outlined'
          label={t('clips.readTerms')}
          onPress={() => navigation.navigate('Terms')}
        />
      )}
      <View style={styles.row}>
        <Button
          variant='outlined'
          tone='red'
          label={t('clips.remove')}
          disabled={phase === 'finishing'}
          onPress={onRemove}
          style={styles.grow}
        />
        {retryable && (
          <Button
            label={t('common.retry')}
            onPress={onRetry}
            style={styles.grow}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  grow: { flex: 1 },
  bar: { height: 4, borderRadius: RADIUS.round },
});
