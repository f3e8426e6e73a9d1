import type { Spark } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useBlock } from '../../../hooks/useBlock';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales';
import { useUnsparkMutation } from '../../../services/api/sparks';
import { errorText } from '../../../utils/errors';
import { AppText } from '../AppText';
import { Button } from '../Button';

export type Parting = 'unspark' | 'block';

interface ConfirmPartingProps {
  parting: Parting;
  spark: Spark;
}

/** Either one ends the Spark, which closes the Chat and this with it. */
export function ConfirmParting({
  parting,
  spark: { id, other },
}: ConfirmPartingProps): ReactElement {
  const block = useBlock();
  const [unspark, { error, isLoading }] = useUnsparkMutation();
  const isPartner = useMe().team?.partner.id === other.id;
  return (
    <View style={styles.content}>
      <AppText color='quiet' center>
        {t(`sparks.menu.${parting}Body`)}
      </AppText>
      {isPartner && <AppText center>{t('sparks.menu.endsTeam')}</AppText>}
      {!!error && (
        <AppText color='redText' role='alert' center>
          {errorText(error)}
        </AppText>
      )}
      <Button
        tone='red'
        label={t(`sparks.menu.${parting}`)}
        busy={isLoading}
        onPress={() => (parting === 'block' ? block(other) : void unspark(id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg },
});
