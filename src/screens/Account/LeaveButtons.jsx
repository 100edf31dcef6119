import { useTranslation } from 'react-i18next';
import { Button, confirm, useAction } from '../../components/index.js';
import { useSession, useWorkspace } from '../../store/context.js';
import { unsentAfterSync } from '../../store/sync/unsent.js';

export function SignOutButton() {
  const { t } = useTranslation();
  const session = useSession();
  const workspace = useWorkspace();

  function acceptsLoss({ waiting, refused, photos }) {
    const changes = waiting.length + refused.length;
    const losses = [
      changes && t('account.sync.changesOnlyHere', { count: changes }),
      photos.length && t('account.sync.photosOnlyHere', { count: photos.length }),
    ].filter(Boolean);
    if (!losses.length) return true;
    return confirm({
      title: t('account.signOut.question'),
      text: [...losses, t('account.signOut.warning')].join('. '),
      confirmLabel: t('account.signOut.anyway'),
      danger: true,
    });
  }

  const [signOut, busy] = useAction(async () => {
    if (await acceptsLoss(await unsentAfterSync(workspace))) await session.signOut();
  }, 'account');

  return (
    <Button
      kind="second"
      icon="log-out-outline"
      label={t('account.signOut.label')}
      busy={busy}
      onPress={signOut}
    />
  );
}

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const [deleteAccount, busy] = useAction(useSession().deleteAccount, 'account');

  async function ask() {
    const agreed = await confirm({
      title: t('account.delete.question'),
      text: t('account.delete.warning'),
      confirmLabel: t('account.delete.confirm'),
      danger: true,
    });
    if (agreed) await deleteAccount();
  }

  return (
    <Button
      kind="danger"
      icon="trash-outline"
      label={t('account.delete.label')}
      busy={busy}
      onPress={ask}
    />
  );
}
