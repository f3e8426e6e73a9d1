import type { QueueItem } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import { formatDateTime } from '../../../utils/dates';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { Evidence } from './Evidence';
import { QueueActions } from './QueueActions';

function tagsOf({ score, openReports, subjectStatus }: QueueItem): string[] {
  return [
    score === null
      ? t('safety.moderation.noScore')
      : t('safety.moderation.score', { score: score.toFixed(2) }),
    openReports > 0 &&
      t('safety.moderation.openReports', { count: openReports }),
    subjectStatus !== 'active' &&
      t(`safety.moderation.status.${subjectStatus}`),
  ].filter(tag => tag !== false);
}

export function QueueCard({ item }: { item: QueueItem }): ReactElement {
  const { subject, report } = item;
  const urgent = report?.reason === 'minor';
  const details = [
    [subject.gender, subject.interest].filter(Boolean).join(' · '),
    report && t('safety.moderation.reportedBy', { name: report.reporterName }),
    formatDateTime(item.createdAt),
    report &&
      report.subjectName !== subject.displayName &&
      t('safety.moderation.formerName', { name: report.subjectName }),
  ];
  return (
    <Card role='group' aria-label={subject.displayName} style={styles.card}>
      <View style={styles.tags}>
        <Pill
          icon={report ? 'flag' : 'eye'}
          label={
            report
              ? t(`safety.reasons.${report.reason}`)
              : t('safety.moderation.heldClip')
          }
          color={urgent ? 'onFill' : 'redText'}
          fill={urgent ? 'redFill' : 'redWash'}
        />
        {tagsOf(item).map(tag => (
          <Pill key={tag} label={tag} color='quiet' fill='background' />
        ))}
      </View>
      <View>
        <View style={styles.name}>
          <AppText variant='heading' style={styles.shrink}>
            {subject.displayName}
          </AppText>
          <AppText color='quiet'>{subject.age}</AppText>
        </View>
        {details.filter(Boolean).map(line => (
          <AppText key={String(line)} variant='detail' color='quiet'>
            {line}
          </AppText>
        ))}
      </View>
      {!!report?.note && <AppText selectable>“{report.note}”</AppText>}
      <Evidence item={item} />
      <QueueActions item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.lg, marginVertical: SPACE.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  name: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  shrink: { flexShrink: 1 },
});
