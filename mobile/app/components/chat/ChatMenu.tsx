import type { Spark } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../../../locales';
import type { AppNavigation } from '../../navigation/types';
import { ListRow } from '../ListRow';
import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';
import { ConfirmParting, type Parting } from './ConfirmParting';

export function ChatMenu({ spark }: { spark: Spark }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const [step, setStep] = useState<'closed' | 'menu' | Parting>('closed');
  const name = spark.other.displayName;
  const parting = step === 'unspark' || step === 'block' ? step : undefined;
  const close = (): void => setStep('closed');

  function open(): void {
    Keyboard.dismiss();
    setStep('menu');
  }

  function report(): void {
    close();
    navigation.navigate('Report', {
      people: [spark.other],
      contextType: 'message',
      contextId: spark.id,
    });
  }

  // One sheet for both steps: iOS cannot present a modal while another leaves.
  return (
    <>
      <RoundButton
        icon='ellipsis-h'
        label={t('sparks.menu.open')}
        onPress={open}
      />
      <Sheet
        visible={step !== 'closed'}
        title={parting ? t(`sparks.menu.${parting}Title`, { name }) : name}
        onClose={close}
      >
        {parting ? (
          <ConfirmParting parting={parting} spark={spark} />
        ) : (
          <>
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
          </>
        )}
      </Sheet>
    </>
  );
}
