import type { ReactElement } from 'react';
import type { Leaving } from '../../../hooks/useLeaving';
import { t } from '../../../locales';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListRow } from '../ListRow';

export function AccountRows({ leaving }: { leaving: Leaving }): ReactElement {
  return (
    <>
      <ListRow
        icon='sign-out'
        title={t('common.signOut')}
        onPress={leaving.askSignOut}
      />
      <ListRow
        destructive
        icon='trash'
        title={t('safety.settings.delete')}
        onPress={leaving.askDelete}
      />
      <ConfirmDialog
        visible={leaving.asking === 'signOut'}
        destructive
        title={t('safety.settings.unsentTitle')}
        body={t('safety.settings.unsentBody')}
        confirmLabel={t('common.signOut')}
        onConfirm={leaving.signOut}
        onCancel={leaving.cancel}
      />
      <ConfirmDialog
        visible={leaving.asking === 'delete'}
        destructive
        title={t('safety.settings.deleteTitle')}
        body={t('safety.settings.deleteBody')}
        confirmLabel={t('safety.settings.deleteConfirm')}
        busy={leaving.deleting}
        error={leaving.deleteError}
        onConfirm={leaving.deleteAccount}
        onCancel={leaving.cancel}
      />
    </>
  );
}
