import { CLIP, type Knock, type Spark } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useKnockQuota } from '../../../hooks/useKnockQuota';
import { useKnockSend } from '../../../hooks/useKnockSend';
import { t } from '../../../locales';
import { Card } from '../Card';
import { ClipRecorder } from '../clips/ClipRecorder';
import { Pill } from '../Pill';
import { SwitchRow } from '../SwitchRow';
import { PlusOffer } from './PlusOffer';

interface KnockComposerProps {
  spark: Spark;
  onSent(knock: Knock): void;
  onClose(): void;
}

function QuotaLine({ spark }: { spark: Spark }): ReactElement {
  const { text, offerPlus } = useKnockQuota(spark);
  return (
    <View style={styles.quota}>
      <Pill label={text} color='onVideo' fill='glass' />
      {offerPlus && <PlusOffer />}
    </View>
  );
}

/** The recorder stays if the quota runs out under it: Plus or midnight lets the clip go. */
export function KnockComposer({
  spark,
  onSent,
  onClose,
}: KnockComposerProps): ReactElement {
  const { team, asTeam, setAsTeam, send } = useKnockSend(spark);
  return (
    <ClipRecorder
      kind='knock'
      sparkId={spark.id}
      maxSec={CLIP.knockMaxSec}
      title={t('knocks.recorder.title', { name: spark.other.displayName })}
      submitLabel={t(
        asTeam ? 'knocks.recorder.sendAsTeam' : 'knocks.recorder.send'
      )}
      onUploaded={clip => send(clip).then(onSent)}
      onClose={onClose}
    >
      <QuotaLine spark={spark} />
      {team && (
        <Card flush>
          <SwitchRow
            icon='users'
            title={t('knocks.recorder.asTeam')}
            detail={t('knocks.recorder.withPartner', {
              name: team.partner.displayName,
            })}
            value={asTeam}
            onChange={setAsTeam}
          />
        </Card>
      )}
    </ClipRecorder>
  );
}

const styles = StyleSheet.create({
  quota: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
});
