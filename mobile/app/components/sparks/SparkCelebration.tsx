import type { Spark } from '@lvm/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales';
import { celebrated, selectUncelebrated } from '../../../store/celebration';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { haptics } from '../../../utils/haptics';
import { namesOf } from '../../../utils/names';
import type { AppNavigation } from '../../navigation/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SparkMeeting } from './SparkMeeting';

/** With more than this, one button leads to the list. */
const MAX_FACES = 2;

function Celebration({ sparks }: { sparks: Spark[] }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const ground = { backgroundColor: useColors().background };
  const me = useMe();
  const them = sparks.map(spark => spark.other);
  const partner = sparks.find(spark => spark.alongside)?.alongside;
  const self = { ...me, posterUrl: me.clip?.posterUrl };
  const title = t('sparks.celebration.title', { count: sparks.length });
  const names = namesOf(them);
  const close = (): void => void dispatch(celebrated(sparks.map(s => s.id)));

  useEffect(() => {
    haptics.success();
    AccessibilityInfo.announceForAccessibility(t('sparks.celebration.heard'));
  }, []);

  return (
    <SafeAreaView
      role='dialog'
      aria-modal
      aria-label={title}
      testID='spark-celebration'
      onAccessibilityEscape={close}
      style={[StyleSheet.absoluteFill, styles.cover, ground]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <SparkMeeting
          us={partner ? [self, partner] : [self]}
          them={them.slice(0, MAX_FACES)}
        />
        <AppText variant='display' role='heading' color='onVideo' center>
          {title}
        </AppText>
        <AppText center style={styles.words}>
          {partner
            ? t('sparks.celebration.team', {
                partner: partner.displayName,
                names,
              })
            : t('sparks.celebration.solo', { names, count: sparks.length })}
        </AppText>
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
            <Button
              key={id}
              icon='comment'
              label={t('sparks.celebration.chat', { name: other.displayName })}
              onPress={() => {
                close();
                navigation.navigate('Chat', { sparkId: id });
              }}
            />
          ))
        )}
        <Button
          variant='plain'
          label={t('sparks.celebration.later')}
          onPress={close}
        />
      </ScrollView>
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
  words: { marginBottom: SPACE.xl },
});
