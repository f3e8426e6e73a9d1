import type { Spark } from '@lvm/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales';
import { celebrated, selectUncelebrated } from '../../../store/celebration';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { asPerson } from '../../../utils/asPerson';
import { haptics } from '../../../utils/haptics';
import { namesOf } from '../../../utils/names';
import type { AppNavigation } from '../../navigation/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ReportSparkButton } from '../safety/ReportButton';
import { Scroller } from '../Scroller';
import { SparkMeeting } from './SparkMeeting';

/** With more than this, one button leads to the list. */
const MAX_FACES = 2;

function Celebration({ sparks }: { sparks: Spark[] }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const ground = { backgroundColor: useColors().background };
  const them = sparks.map(spark => spark.other);
  const partner = sparks.find(spark => spark.alongside)?.alongside;
  const self = asPerson(useMe());
  const title = t('sparks.celebration.title', { count: sparks.length });
  const names = namesOf(them);
  const close = (): void => void dispatch(celebrated(sparks.map(s => s.id)));

  useEffect(() => {
    haptics.success();
    AccessibilityInfo.announceForAccessibility(t('sparks.celebration.heard'));
  }, []);

  // It is no route or modal, so Android's Back would leave the app from under it.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  });

  return (
    <SafeAreaView
      role='dialog'
      aria-modal
      aria-label={title}
      testID='spark-celebration'
      onAccessibilityEscape={close}
      style={[StyleSheet.absoluteFill, styles.cover, ground]}
    >
      <Scroller contentContainerStyle={styles.content}>
        <SparkMeeting
          us={partner ? [self, partner] : [self]}
          them={them.slice(0, MAX_FACES)}
        />
        <AppText variant='display' role='heading' color='onVideo' center>
          {title}
        </AppText>
        <AppText center>
          {partner
            ? t('sparks.celebration.team', {
                partner: partner.displayName,
                names,
              })
            : t('sparks.celebration.solo', { names, count: sparks.length })}
        </AppText>
      </Scroller>
      <View style={styles.buttons}>
        {sparks.length > MAX_FACES ? (
          <Button
            icon='bolt'
            label={t('sparks.celebration.all')}
            onPress={() => {
              close();
              navigation.navigate('Sparks');
            }}
          />
        ) : (
          sparks.map(({ id, other }) => (
            <View key={id} style={styles.person}>
              <Button
                icon='comment'
                style={styles.chat}
                label={t('sparks.celebration.chat', {
                  name: other.displayName,
                })}
                onPress={() => {
                  close();
                  navigation.navigate('Chat', { sparkId: id });
                }}
              />
              <ReportSparkButton person={other} sparkId={id} />
            </View>
          ))
        )}
        <Button
          variant='plain'
          label={t('sparks.celebration.later')}
          onPress={close}
        />
      </View>
    </SafeAreaView>
  );
}

/** Covers its screen with everyone newly linked. Put it last in that screen. */
export function SparkCelebration(): ReactElement | null {
  const sparks = useAppSelector(selectUncelebrated);
  const focused = useIsFocused();
  return focused && sparks.length > 0 ? <Celebration sparks={sparks} /> : null;
}

const styles = StyleSheet.create({
  cover: { zIndex: 10, overflow: 'hidden' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
  },
  person: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  chat: { flex: 1 },
  buttons: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
  },
});
