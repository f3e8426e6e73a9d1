import type { Knock } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useKnockAnswers, type Answer } from '../../../hooks/useKnockAnswers';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

export function KnockAnswers({ knock }: { knock: Knock }): ReactElement {
  const { busy, canAcceptAsTeam, answer } = useKnockAnswers(knock);
  const button = (
    choice: Exclude<Answer, 'join'>
  ): Parameters<typeof Button>[0] => ({
    label: t(`knocks.inbox.${choice}`),
    busy: busy === choice,
    disabled: busy !== null,
    onPress: () => answer(choice),
  });
  return (
    <View style={styles.answers}>
      <ButtonRow>
        <Button {...button('decline')} variant='outlined' />
        <Button {...button('accept')} tone='green' icon='video-camera' />
      </ButtonRow>
      {canAcceptAsTeam && <Button {...button('acceptAsTeam')} icon='users' />}
      <AppText variant='detail' color='quiet' center>
        {t('knocks.inbox.goesLive')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { gap: SPACE.sm, padding: SPACE.md },
});
