import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToast } from '../../../hooks/useToast';
import { t } from '../../../locales';
import { LEGAL_PAGES, openLegalPage } from '../../../services/legal';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export function LegalLinks(): ReactElement {
  const toast = useToast();
  return (
    <View>
      {LEGAL_PAGES.map(page => (
        <ListRow
          key={page}
          role='link'
          title={t(`account.legal.${page}`)}
          right={<Icon name='external-link' size={16} color='quiet' />}
          onPress={() => openLegalPage(page).catch(toast.error)}
        />
      ))}
    </View>
  );
}
