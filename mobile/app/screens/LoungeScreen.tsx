import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCelebrating } from '../../hooks/useCelebration';
import { useColors } from '../../hooks/useColors';
import { useLounge } from '../../hooks/useLounge';
import { useLoungePresence } from '../../hooks/useLoungePresence';
import { MomentStage } from '../components/lounge/MomentStage';
import { NoMoment } from '../components/lounge/NoMoment';
import { SparkCelebration } from '../components/sparks/SparkCelebration';
import type { ScreenProps } from '../navigation/types';

export function LoungeScreen({ route }: ScreenProps<'Lounge'>): ReactElement {
  const colors = useColors();
  const { reel, absence, retry } = useLounge(route.params?.share);
  const { attended, visible } = useLoungePresence();
  const celebrating = useCelebrating();
  const [front, ...following] = reel;

  return (
    <View
      testID='lounge'
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View aria-hidden={celebrating} style={styles.fill}>
        {front ? (
          <MomentStage
            front={front}
            following={following}
            attended={attended && !celebrating}
            visible={visible}
          />
        ) : (
          <NoMoment absence={absence} onRetry={retry} />
        )}
      </View>
      <SparkCelebration />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
