import type { Spark } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales';
import { useBlockMemberMutation } from '../../../services/api/safety';
import { useUnsparkMutation } from '../../../services/api/sparks';
import type { AppNavigation } from '../../navigation/types';
import { ConfirmCall } from '../ConfirmCall';
import { ListRow } from '../ListRow';
import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';

type Step = 'closed' | 'menu' | 'unspark' | 'block';

export function ChatMenu({ spark }: { spark: Spark }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const [step, setStep] = useState<Step>('closed');
  const [unspark] = useUnsparkMutation();
  const [block] = useBlockMemberMutation();
  const { other } = spark;
  const name = other.displayName;
  const partner = useMe().team?.partner.id === other.id;
  const close = (): void => setStep('closed');

  function open(): void {
    Keyboard.dismiss();
    setStep('menu');
  }

  function report(): void {
    close();
    navigation.navigate('Report', {
      people: [other],
      contextType: 'message',
      contextId: spark.id,
    });
  }

  return (
    <>
      <RoundButton
        icon='ellipsis-h'
        label={t('sparks.menu.open')}
        onPress={open}
      />
      <Sheet visible={step === 'menu'} title={name} onClose={close}>
        <ListRow
          icon='chain-broken'
          title={t('sparks.menu.unspark')}
          detail={t('sparks.menu.unsparkHint')}
          onPress={() => setStep('unspark')}
        />
        <ListRow
          icon='ban'
          title={t('sparks.menu.block')}
          detail={t('sparks.menu.blockHint')}
          onPress={() => setStep('block')}
        />
        <ListRow
          destructive
          icon='flag'
          title={t('sparks.menu.report')}
          detail={t('sparks.menu.reportHint')}
          onPress={report}
        />
      </Sheet>
      {(step === 'unspark' || step === 'block') && (
        <ConfirmCall
          title={t(`sparks.menu.${step}Title`, { name })}
          body={[
            t(`sparks.menu.${step}Body`),
            partner && t('sparks.menu.endsTeam'),
          ]
            .filter(Boolean)
            .join(' ')}
          confirmLabel={t(`sparks.menu.${step}`)}
          call={() =>
            (step === 'block' ? block(other.id) : unspark(spark.id)).unwrap()
          }
          onClose={close}
        />
      )}
    </>
  );
}
