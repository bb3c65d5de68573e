import type { Account, Approval } from '@pertinho/shared';
import type { BaseContext } from '../../context';
import { runTransaction } from '../../database/pool';
import { countDriversByApproval, listDriverIds } from '../../database/repositories/accountLists';
import { findDriverProfile, setDriverApproval } from '../../database/repositories/driverProfiles';
import { insertOperatorDecision } from '../../database/repositories/operatorDecisions';
import { lockUser } from '../../database/repositories/users';
import { ConflictError, NotFoundError } from '../../errors/appErrors';
import { publishAccountChange } from '../accounts/accountEvents';
import { notifyUser, type NotificationText } from '../notifications';
import { loadPage } from '../pagination';
import { getAccount, listAccounts } from './accounts';

interface DriverReview {
  operatorId: string;
  userId: string;
  /** Of the driver profile that the operator saw. */
  version: number;
  approval: Exclude<Approval, 'pending'>;
  reason?: string;
}

const NOTIFICATIONS: Record<DriverReview['approval'], NotificationText> = {
  approved: {
    'pt-BR': { title: 'Cadastro aprovado', body: 'Você já pode ficar online e receber corridas.' },
    en: { title: 'Application approved', body: 'You can now go online and receive rides.' },
  },
  rejected: {
    'pt-BR': { title: 'Cadastro não aprovado', body: 'Veja o motivo no app e envie de novo.' },
    en: { title: 'Application not approved', body: 'See the reason in the app and submit again.' },
  },
};

export async function getDriverPage(
  context: BaseContext,
  { approval, cursor }: { approval: Approval; cursor?: string },
) {
  const page = await loadPage(cursor, (range) => listDriverIds(context.pool, approval, range));
  const userIds = page.items.map(({ id }) => id);
  return {
    items: await listAccounts(context, userIds),
    nextCursor: page.nextCursor,
    countByApproval: await countDriversByApproval(context.pool),
  };
}

/** Decides a pending application. A repeat of the same decision changes nothing. */
export async function reviewDriver(context: BaseContext, review: DriverReview): Promise<Account> {
  const { operatorId, userId, version, approval, reason } = review;
  const isChanged = await runTransaction(context.pool, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const profile = await findDriverProfile(transaction, userId);
    if (!profile || user?.status === 'deleted') throw new NotFoundError();
    if (profile.version === version && profile.approval === approval) return false;
    if (profile.version !== version || profile.approval !== 'pending') {
      throw new ConflictError('APPLICATION_CHANGED');
    }

    await setDriverApproval(transaction, userId, { approval, rejectReason: reason ?? null });
    const action = approval === 'approved' ? 'approveDriver' : 'rejectDriver';
    const nowMs = context.clock.getNowMs();
    await insertOperatorDecision(transaction, { operatorId, action, userId, reason }, nowMs);
    return true;
  });

  if (isChanged) {
    publishAccountChange(context, { id: userId, role: 'driver' });
    await notifyUser(context, userId, 'account', NOTIFICATIONS[approval]);
  }
  return getAccount(context, userId);
}
