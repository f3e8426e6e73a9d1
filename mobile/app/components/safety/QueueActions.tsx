import { SUSPENSION_DAYS, type Decision, type QueueItem } from '@lvm/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useDecision } from '../../../hooks/useDecision';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export function QueueActions({ item }: { item: QueueItem }): ReactElement {
  const { decide, taken } = useDecision(item);
  const [asking, setAsking] = useState<'remove' | 'suspend'>();
  const stopAsking = (): void => setAsking(undefined);
  const shared = { compact: true, disabled: !!taken, style: styles.action };

  function take(decision: Decision): void {
    stopAsking();
    void decide(decision);
  }

  return (
    <View style={styles.actions}>
      <Button
        {...shared}
        variant='outlined'
        label={t(`safety.moderation.${item.report ? 'dismiss' : 'approve'}`)}
        busy={taken === 'dismiss'}
        onPress={() => take({ action: 'dismiss' })}
      />
      <Button
        {...shared}
        variant='outlined'
        tone='red'
        label={t('safety.moderation.remove')}
        busy={taken === 'remove'}
        onPress={() => setAsking('remove')}
      />
      <Button
        {...shared}
        tone='red'
        label={t('safety.moderation.suspend')}
        busy={taken === 'suspend'}
        onPress={() => setAsking('suspend')}
      />
      <ConfirmDialog
        visible={asking === 'remove'}
        destructive
        title={t(
          `safety.moderation.removeWhat.${item.report?.contextType ?? 'clip'}`
        )}
        body={t('safety.moderation.removeBody')}
        confirmLabel={t('safety.moderation.remove')}
        onConfirm={() => take({ action: 'remove' })}
        onCancel={stopAsking}
      />
      <Sheet
        visible={asking === 'suspend'}
        title={t('safety.moderation.suspendTitle', {
          name: item.subject.displayName,
        })}
        onClose={stopAsking}
      >
        <AppText variant='detail' color='quiet' center>
          {t('safety.moderation.suspendHint')}
        </AppText>
        {SUSPENSION_DAYS.map(days => (
          <ListRow
            key={days}
            icon='clock-o'
            title={t('safety.moderation.days', { count: days })}
            onPress={() => take({ action: 'suspend', days })}
          />
        ))}
        <ListRow
          destructive
          icon='ban'
          title={t('safety.moderation.forGood')}
          onPress={() => take({ action: 'suspend' })}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1 },
});
