import type { Knock } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales';
import { otherIn, timeLeft } from '../../../utils/knocks';
import { Card } from '../Card';
import { ReportSparkButton } from '../safety/ReportButton';
import { JoinKnockButton } from './JoinKnockButton';
import { KnockHeading } from './KnockHeading';

interface JoinableKnockCardProps {
  knock: Knock;
  now: number;
}

/** An accepted Knock whose two have not met yet. */
export function JoinableKnockCard({
  knock,
  now,
}: JoinableKnockCardProps): ReactElement {
  const other = otherIn(knock, useMe().id);
  return (
    <Card flush>
      <KnockHeading
        people={[other]}
        detail={t('knocks.inbox.joinHint', { left: timeLeft(knock, now) })}
      >
        <ReportSparkButton person={other} sparkId={knock.sparkId} />
      </KnockHeading>
      <View style={styles.join}>
        <JoinKnockButton knock={knock} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  join: { padding: SPACE.md, paddingTop: 0 },
});
