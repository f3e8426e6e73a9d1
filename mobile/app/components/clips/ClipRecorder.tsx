import { FREE, type Clip, type ClipKind } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TOUCH } from '../../../constants/theme';
import { useCapture } from '../../../hooks/useCapture';
import { useClipUpload } from '../../../hooks/useClipUpload';
import { useColors } from '../../../hooks/useColors';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { OfflineBanner } from '../OfflineBanner';
import { RoundButton } from '../RoundButton';
import { Scrim } from '../Scrim';
import { Spinner } from '../Spinner';
import { CameraTrouble } from './CameraTrouble';
import { ClipPlayer } from './ClipPlayer';
import { Shutter } from './Shutter';
import { UploadCard } from './UploadCard';
import { Viewfinder } from './Viewfinder';
import type { Recorder } from './viewfinderTypes';

interface ClipRecorderProps {
  kind: ClipKind;
  /** The Spark that a Knock is for. An unsent recording is offered again only there. */
  sparkId?: string;
  maxSec: number;
  submitLabel: string;
  title?: string;
  /** Shown until the recording starts. */
  hint?: string;
  /** If it rejects, the reason is shown, and Retry calls it again with the same clip. */
  onUploaded(clip: Clip): Promise<void>;
  /** Leaves the screen. Any way of leaving asks first if a recording would be lost. */
  onClose(): void;
}

/** A whole screen: camera, preview and upload. Children go above the controls. */
export function ClipRecorder({
  kind,
  sparkId,
  maxSec,
  submitLabel,
  title,
  hint,
  onUploaded,
  onClose,
  children,
}: PropsWithChildren<ClipRecorderProps>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const recorder = useRef<Recorder>(null);
  const capture = useCapture(recorder, maxSec, sparkId ?? kind);
  const upload = useClipUpload(kind, onUploaded);
  const [question, setQuestion] = useState<{ discard(): void }>();
  const { take, problem, recording, viewfinder } = capture;

  function ask(discard: () => void): void {
    if (recording) capture.stop();
    // Or the recording could be sent while the member decides whether to discard it.
    if (upload.phase === 'uploading') upload.reset();
    setQuestion({ discard });
  }

  useLeaveGuard(recording || take !== undefined, action => {
    const leave = (): void => navigation.dispatch(action);
    if (upload.isFinishing()) leave();
    else ask(leave);
  });

  function retake(): void {
    upload.reset();
    capture.restart();
  }
  const askToRetake = (): void => ask(retake);

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: problem ? colors.background : colors.video },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        {/* A new one for each side: iOS says that a camera is ready only once. */}
        {viewfinder && (
          <Viewfinder key={viewfinder.facing} ref={recorder} {...viewfinder} />
        )}
        {viewfinder && !capture.ready && <Spinner />}
        {take && <ClipPlayer videoUrl={take} loop />}
      </View>
      {!problem && <Scrim edge='top' height={insets.top + 130} />}
      {!problem && <Scrim edge='bottom' height='45%' />}

      <View style={[styles.top, { marginTop: insets.top }]}>
        <RoundButton
          icon='close'
          label={t('common.close')}
          fill='glass'
          color='onVideo'
          disabled={upload.phase === 'finishing'}
          onPress={onClose}
        />
        <AppText
          variant='heading'
          role='heading'
          color='onVideo'
          center
          numberOfLines={2}
          style={styles.fill}
        >
          {title}
        </AppText>
        <View style={styles.corner}>
          {viewfinder && !recording && (
            <RoundButton
              icon='refresh'
              label={t('clips.flip')}
              fill='glass'
              color='onVideo'
              onPress={capture.flip}
            />
          )}
        </View>
      </View>
      <OfflineBanner />

      {problem ? (
        <CameraTrouble problem={problem} onRetry={capture.restart} />
      ) : (
        <View style={[styles.bottom, { bottom: insets.bottom }]}>
          {!!hint && !recording && !take && (
            <AppText variant='strong' color='onVideo' center>
              {hint}
            </AppText>
          )}
          {!recording && children}
          {capture.failed && (
            <Banner
              tone='error'
              text={t('clips.recordingFailed')}
              style={styles.rounded}
            />
          )}
          {!take ? (
            <Shutter
              maxSec={maxSec}
              markSec={maxSec > FREE.momentSec ? FREE.momentSec : undefined}
              ready={capture.ready}
              recording={recording}
              onStart={capture.start}
              onStop={capture.stop}
            />
          ) : upload.phase === 'idle' ? (
            <View style={styles.choices}>
              <Button
                variant='outlined'
                icon='undo'
                label={t('clips.retake')}
                onPress={askToRetake}
                style={{ backgroundColor: colors.background }}
              />
              <Button
                label={submitLabel}
                onPress={() => upload.send(take)}
                style={styles.fill}
              />
            </View>
          ) : (
            <UploadCard
              take={take}
              upload={upload}
              onRetry={() => upload.send(take)}
              onRemove={askToRetake}
            />
          )}
        </View>
      )}

      <ConfirmDialog
        visible={question !== undefined}
        destructive
        title={t('clips.discard.title')}
        body={t('clips.discard.body')}
        confirmLabel={t('clips.discard.confirm')}
        cancelLabel={t('clips.discard.cancel')}
        onConfirm={() => {
          setQuestion(undefined);
          question?.discard();
        }}
        onCancel={() => setQuestion(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  corner: { width: TOUCH },
  bottom: {
    position: 'absolute',
    start: 0,
    end: 0,
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingBottom: SPACE.xl,
  },
  choices: { flexDirection: 'row', gap: SPACE.md },
  rounded: { borderRadius: RADIUS.card },
});
