import { PAGE_SIZE, phoneSchema, type Account } from '@pertinho/shared';
import type { BaseContext } from '../../context';
import {
  listLinkedUserIds,
  searchUserIds,
  type AccountSearch,
} from '../../database/repositories/accountLists';
import { getDriverProfilesByUserId } from '../../database/repositories/driverProfiles';
import { listUsers } from '../../database/repositories/users';
import { NotFoundError } from '../../errors/appErrors';

export async function listAccounts(context: BaseContext, userIds: string[]): Promise<Account[]> {
  const users = await listUsers(context.pool, userIds);
  const driverProfiles = await getDriverProfilesByUserId(context.pool, userIds);
  return users.map((user) => ({ user, driverProfile: driverProfiles.get(user.id) ?? null }));
}

/** A deleted account is returned until it is erased. */
export async function getAccount(context: BaseContext, userId: string): Promise<Account> {
  const [account] = await listAccounts(context, [userId]);
  if (!account) throw new NotFoundError();
  return account;
}

export async function listLinkedAccounts(context: BaseContext, userId: string): Promise<Account[]> {
  return listAccounts(context, await listLinkedUserIds(context.pool, userId, PAGE_SIZE));
}

function parseAccountSearch(text: string): AccountSearch {
  const compactText = text.replace(/[\s().+-]/g, '').toUpperCase();
  const partialPhone = /^\d{4,}$/.test(compactText) ? compactText : null;
  return {
    nameWords: text.normalize('NFC').match(/[\p{Letter}\d]+/gu) ?? [],
    phonePart: phoneSchema.safeParse(text).data ?? partialPhone,
    platePart: /^[A-Z\d]{3,7}$/.test(compactText) ? compactText : null,
  };
}

export async function searchAccounts(context: BaseContext, text: string): Promise<Account[]> {
  const userIds = await searchUserIds(context.pool, parseAccountSearch(text), PAGE_SIZE);
  return listAccounts(context, userIds);
}
