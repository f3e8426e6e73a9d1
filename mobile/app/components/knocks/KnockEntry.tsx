import type { Knock } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROWTH, RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { KNOCK_TICK_MS } from '../../../hooks/useKnocks';
import { useMe } from '../../../hooks/useMe';
import { useServerNow } from '../../../hooks/useServerNow';
import { t } from '../../../locales';
import { sendersOf, stateOf, timeLeft } from '../../../utils/knocks';
import { namesOf } from '../../../utils/names';
import type { AppNavigation } from '../../navigation/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { Poster } from '../Poster';
import { JoinKnockButton } from './JoinKnockButton';

function headline(knock: Knock, mine: boolean): string {
  if (!mine)
    return t('knocks.entry.received', { name: namesOf(sendersOf(knock)) });
  return knock.partner
    ? t('knocks.entry.sentAsTeam', { partner: knock.partner.displayName })
    : t('knocks.entry.sent');
}

/** A Knock in a Chat's timeline, on its sender's side. */
export function KnockEntry({ knock }: { knock: Knock }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const colors = useColors();
  const now = useServerNow(KNOCK_TICK_MS);
  const mine = knock.from.id === useMe().id;
  const state = stateOf(knock, now);
  const myTurn = state === 'waiting' && !mine;
  const accepted = knock.status === 'accepted';
  const open =
    knock.status === 'sent' && state !== 'expired' && state !== 'removed';
  return (
    <Card
      testID='knock-entry'
      style={[styles.entry, mine ? styles.mine : styles.theirs]}
    >
      <View style={styles.row}>
        {open ? (
          <View style={[styles.still, { backgroundColor: colors.video }]}>
            <Poster url={knock.posterUrl} />
            <IconDisc
              icon='video-camera'
              size={28}
              color='onVideo'
              fill='glass'
            />
          </View>
        ) : (
          <IconDisc
            icon={accepted ? 'check' : 'video-camera'}
            size={36}
            color={accepted ? 'greenText' : 'quiet'}
            fill='background'
          />
        )}
        <View style={styles.text}>
          <AppText variant='strong' maxFontSizeMultiplier={GROWTH.control}>
            {headline(knock, mine)}
          </AppText>
          <AppText
            variant='detail'
            color='quiet'
            maxFontSizeMultiplier={GROWTH.control}
          >
            {t(`knocks.state.${myTurn ? 'yourTurn' : state}`, {
              timeLeft: timeLeft(knock, now),
            })}
          </AppText>
        </View>
      </View>
      {state === 'joinable' && <JoinKnockButton compact knock={knock} />}
      {myTurn && (
        <Button
          compact
          icon='play'
          label={t('knocks.entry.watch')}
          onPress={() => navigation.navigate('Knocks', { knockId: knock.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { maxWidth: '82%', padding: SPACE.md },
  mine: { alignSelf: 'flex-end' },
  theirs: { alignSelf: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  still: {
    width: 54,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  text: { flexShrink: 1 },
});
