import { isPlus, MINUTE_MS, type Clip } from '@lvm/core';
import type { ReactElement } from 'react';
import { useLeaving } from '../../hooks/useLeaving';
import { useMe } from '../../hooks/useMe';
import {
  useNotificationChoices,
  type Topic,
} from '../../hooks/useNotificationChoices';
import { useServerNow } from '../../hooks/useServerNow';
import { t } from '../../locales';
import { asPerson } from '../../utils/asPerson';
import { formatDate } from '../../utils/dates';
import { LegalLinks } from '../components/account/LegalLinks';
import { Avatar } from '../components/Avatar';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { AccountRows } from '../components/safety/AccountRows';
import { SettingsGroup } from '../components/safety/SettingsGroup';
import { Screen } from '../components/Screen';
import { SwitchRow } from '../components/SwitchRow';
import type { ScreenProps } from '../navigation/types';

const TOPICS: Topic[] = ['sparks', 'messages', 'knocks', 'rooms', 'teams'];

function clipStatus(clip: Clip | undefined): string {
  const state = clip?.underReview ? 'review' : (clip?.status ?? 'none');
  return t(`safety.settings.clip.${state}`);
}

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const me = useMe();
  const { displayName, clip, plusUntil, role } = me;
  const now = new Date(useServerNow(MINUTE_MS));
  const { choices, choose } = useNotificationChoices();
  const leaving = useLeaving();

  return (
    <Screen title={t('safety.settings.title')} scroll>
      <Card flush>
        <ListRow
          chevron
          left={<Avatar person={asPerson(me)} size={56} />}
          title={displayName}
          detail={t('safety.settings.editProfile')}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          chevron
          icon='video-camera'
          title={t(`safety.settings.${clip ? 'recordAgain' : 'recordClip'}`)}
          detail={clipStatus(clip)}
          onPress={() => navigation.navigate('Recorder')}
        />
        <ListRow
          chevron
          icon='star'
          title={t('safety.settings.plus')}
          detail={
            plusUntil && isPlus(plusUntil, now)
              ? t('safety.settings.plusOn', { date: formatDate(plusUntil) })
              : t('safety.settings.plusOff')
          }
          onPress={() => navigation.navigate('Plus')}
        />
      </Card>

      <SettingsGroup title={t('safety.settings.safety')}>
        <ListRow
          chevron
          icon='history'
          title={t('safety.met.title')}
          detail={t('safety.met.hint')}
          onPress={() => navigation.navigate('RecentlyMet')}
        />
        <ListRow
          chevron
          icon='ban'
          title={t('safety.blocked.title')}
          onPress={() => navigation.navigate('Blocked')}
        />
        {role === 'moderator' && (
          <ListRow
            chevron
            icon='shield'
            title={t('safety.moderation.title')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </SettingsGroup>

      <SettingsGroup title={t('safety.settings.notifications')}>
        {TOPICS.map(topic => (
          <SwitchRow
            key={topic}
            title={t(`safety.settings.topics.${topic}`)}
            value={choices[topic]}
            onChange={on => void choose(topic, on)}
          />
        ))}
      </SettingsGroup>

      <SettingsGroup title={t('safety.settings.about')}>
        <LegalLinks />
      </SettingsGroup>

      <SettingsGroup title={t('safety.settings.account')}>
        <AccountRows leaving={leaving} />
      </SettingsGroup>
    </Screen>
  );
}
