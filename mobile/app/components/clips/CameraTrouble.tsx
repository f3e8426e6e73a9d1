import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Linking, Platform, StyleSheet } from 'react-native';
import { t } from '../../../locales';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { CameraProblem } from './viewfinderTypes';

interface CameraTroubleProps {
  problem: CameraProblem;
  onRetry(): void;
}

// A page cannot open the browser's settings, so it says where they are.
const IN_BROWSER = Platform.OS === 'web';

export function CameraTrouble({
  problem,
  onRetry,
}: CameraTroubleProps): ReactElement {
  const [sentToSettings, setSentToSettings] = useState(false);

  // Only after Settings: Android's own permission dialog also looks like a return.
  useEffect(() => {
    if (!sentToSettings) return;
    const watch = AppState.addEventListener('change', state => {
      if (state === 'active') onRetry();
    });
    return () => watch.remove();
  }, [sentToSettings, onRetry]);

  function openSettings(): void {
    setSentToSettings(true);
    if (!IN_BROWSER) void Linking.openSettings();
  }

  const refused = problem === 'refused';
  return (
    <EmptyState
      icon='video-camera'
      title={t(`clips.camera.${problem}`)}
      hint={t(`clips.camera.${problem}Hint`)}
      action={
        refused
          ? { label: t('clips.camera.settings'), onPress: openSettings }
          : undefined
      }
    >
      {IN_BROWSER && sentToSettings && (
        <Banner
          rounded
          text={t('clips.camera.browserSteps')}
          style={styles.steps}
        />
      )}
      <Button
        label={t('clips.camera.again')}
        variant={refused ? 'plain' : 'filled'}
        onPress={onRetry}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  steps: { alignSelf: 'stretch' },
});
