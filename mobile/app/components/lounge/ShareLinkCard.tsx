import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useMe } from '../../../hooks/useMe';
import { useShareLink } from '../../../hooks/useShareLink';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';

export function ShareLinkCard(): ReactElement {
  const ground = { backgroundColor: useColors().background };
  const { canLike: hasClip } = useMe();
  const { link, busy, make, revoke, send, copy } = useShareLink();
  const [confirming, setConfirming] = useState(false);

  return (
    <Card>
      <AppText variant='strong' role='heading'>
        {t('lounge.share.title')}
      </AppText>
      <AppText color='quiet'>{t('lounge.share.hint')}</AppText>
      {!hasClip && (
        <AppText variant='label' color='goldText'>
          {t('lounge.share.needsClip')}
        </AppText>
      )}
      {link ? (
        <>
          <AppText
            testID='share-link'
            variant='detail'
            selectable
            style={[styles.link, ground]}
          >
            {link}
          </AppText>
          <ButtonRow>
            <Button
              icon='share-alt'
              label={t('lounge.share.send')}
              onPress={send}
            />
            <Button
              variant='outlined'
              icon='clone'
              label={t('lounge.share.copy')}
              onPress={copy}
            />
          </ButtonRow>
          <Button
            compact
            variant='plain'
            tone='red'
            label={t('lounge.share.revoke')}
            busy={busy}
            onPress={() => setConfirming(true)}
          />
        </>
      ) : (
        <Button
          variant='outlined'
          icon='link'
          label={t('lounge.share.make')}
          busy={busy}
          onPress={make}
        />
      )}
      <ConfirmDialog
        destructive
        visible={confirming}
        title={t('lounge.share.revokeTitle')}
        body={t('lounge.share.revokeBody')}
        confirmLabel={t('lounge.share.revokeConfirm')}
        onCancel={() => setConfirming(false)}
        onConfirm={() => {
          setConfirming(false);
          revoke();
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { padding: SPACE.md, borderRadius: RADIUS.control },
});
