import { MINUTE_MS, type Team, type TeamDeed } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerNow } from '../../../hooks/useServerNow';
import { t } from '../../../locales';
import { useTeamActivityQuery } from '../../../services/api/teams';
import { selectHiddenIds } from '../../../store/hidden';
import { useAppSelector } from '../../../store/hooks';
import { timeOrDay } from '../../../utils/chatTimes';
import { namesOf } from '../../../utils/names';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Faces } from '../Faces';
import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';
import { QueryView } from '../QueryView';
import { BlockButton } from '../safety/BlockButton';
import { TeamHeading } from './TeamHeading';

const MARKS = {
  like: { icon: 'heart', color: 'redText' },
  spark: { icon: 'bolt', color: 'goldText' },
  knock: { icon: 'video-camera', color: 'accentText' },
} as const;

export function TeamActivity({ team }: { team: Team }): ReactElement {
  const { currentData, error, refetch } = useTeamActivityQuery(team.id, {
    refetchOnMountOrArgChange: true,
  });
  const hiddenIds = useAppSelector(selectHiddenIds);
  const now = useServerNow(MINUTE_MS);
  const data = currentData?.deeds.flatMap(deed => {
    const people = deed.people.filter(({ id }) => !hiddenIds.includes(id));
    return people.length > 0 ? [{ ...deed, people }] : [];
  });

  function row({ kind, byId, people, at }: TeamDeed): ReactElement {
    const { partner } = team;
    const by =
      byId === partner.id ? partner.displayName : t('teams.activity.you');
    return (
      <ListRow
        key={`${kind} ${byId} ${at}`}
        testID='team-deed'
        left={
          <View>
            <Faces people={people} size={40} ring='surface' />
            <View style={styles.mark}>
              <IconDisc {...MARKS[kind]} size={22} fill='surface' />
            </View>
          </View>
        }
        title={t(`teams.activity.${kind}`, { by, names: namesOf(people) })}
        detail={timeOrDay(at, now)}
        right={
          <BlockButton people={people} label={t('teams.activity.block')} />
        }
      />
    );
  }

  return (
    <>
      <TeamHeading text={t('teams.activity.title')} />
      <QueryView section query={{ data, error, refetch }}>
        {deeds =>
          deeds.length === 0 ? (
            <AppText color='quiet'>{t('teams.activity.none')}</AppText>
          ) : (
            <Card flush>{deeds.map(row)}</Card>
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', bottom: -4, end: -6 },
});
