import type { ReactElement } from 'react';
import { useMe } from '../../../hooks/useMe';
import { useToast } from '../../../hooks/useToast';
import { t } from '../../../locales';
import { useChangeProfileMutation } from '../../../services/api/account';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { LegalLinks } from './LegalLinks';

const RULES = [
  ['adults', 'id-card-o'],
  ['yourself', 'smile-o'],
  ['decent', 'heart-o'],
  ['report', 'flag-o'],
] as const;

export function TermsView({ onDecline }: { onDecline(): void }): ReactElement {
  const toast = useToast();
  const { termsAccepted } = useMe();
  const [change, { isLoading }] = useChangeProfileMutation();
  const agree = (): void =>
    void change({ acceptTerms: true }).unwrap().catch(toast.error);
  return (
    <Screen
      scroll
      title={t('account.terms.title')}
      footer={
        termsAccepted ? (
          <Banner
            rounded
            icon='check-circle'
            text={t('account.terms.agreed')}
          />
        ) : (
          <>
            <Button
              label={t('account.terms.agree')}
              busy={isLoading}
              onPress={agree}
            />
            <Button
              variant='plain'
              label={t('common.notNow')}
              onPress={onDecline}
            />
          </>
        )
      }
    >
      <AppText color='quiet' center>
        {t('account.terms.lead')}
      </AppText>
      <Card flush>
        {RULES.map(([rule, icon]) => (
          <ListRow
            key={rule}
            left={<IconDisc icon={icon} />}
            title={t(`account.terms.${rule}.title`)}
            detail={t(`account.terms.${rule}.detail`)}
          />
        ))}
      </Card>
      <LegalLinks />
    </Screen>
  );
}
