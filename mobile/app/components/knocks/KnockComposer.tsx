import { CLIP, type Knock, type Spark } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useKnockQuota } from '../../../hooks/useKnockQuota';
import { useKnockSend } from '../../../hooks/useKnockSend';
import { t } from '../../../locales';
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
  const { glass } = useColors();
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
        <View style={[styles.team, { backgroundColor: glass }]}>
          <SwitchRow
            icon='users'
            title={t('knocks.recorder.asTeam')}
            detail={t('knocks.recorder.withPartner', {
              name: team.partner.displayName,
            })}
            value={asTeam}
            onChange={setAsTeam}
          />
        </View>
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
  team: { alignSelf: 'stretch', borderRadius: RADIUS.card },
});
