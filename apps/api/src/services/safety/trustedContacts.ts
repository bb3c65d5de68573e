import { MAX_TRUSTED_CONTACT_COUNT, type TrustedContact } from '@pertinho/shared';
import type { BaseContext } from '../../context';
import { runTransaction } from '../../database/pool';
import {
  deleteTrustedContact,
  insertTrustedContact,
  listTrustedContacts,
  updateTrustedContact,
} from '../../database/repositories/trustedContacts';
import { ConflictError, NotFoundError, UnprocessableError } from '../../errors/appErrors';
import { lockOwnAccount } from '../accounts/accountGuards';

function assertUsablePhone(phone: string, ownPhone: string, otherContacts: TrustedContact[]): void {
  if (phone === ownPhone) throw new UnprocessableError('CONTACT_OWN_PHONE');
  if (otherContacts.some((contact) => contact.phone === phone)) {
    throw new ConflictError('CONTACT_DUPLICATE');
  }
}

export function addContact(
  context: BaseContext,
  userId: string,
  contact: Omit<TrustedContact, 'id'>,
): Promise<TrustedContact[]> {
  return runTransaction(context.pool, async (transaction) => {
    // The lock keeps concurrent requests from passing the count together.
    const user = await lockOwnAccount(transaction, userId);
    const contacts = await listTrustedContacts(transaction, userId);
    assertUsablePhone(contact.phone, user.phone, contacts);
    if (contacts.length >= MAX_TRUSTED_CONTACT_COUNT) {
      throw new ConflictError('CONTACT_LIMIT_REACHED');
    }

    await insertTrustedContact(transaction, userId, contact);
    return listTrustedContacts(transaction, userId);
  });
}

export function editContact(
  context: BaseContext,
  userId: string,
  contact: TrustedContact,
): Promise<TrustedContact[]> {
  return runTransaction(context.pool, async (transaction) => {
    const user = await lockOwnAccount(transaction, userId);
    const contacts = await listTrustedContacts(transaction, userId);
    if (!contacts.some(({ id }) => id === contact.id)) throw new NotFoundError();
    const otherContacts = contacts.filter(({ id }) => id !== contact.id);
    assertUsablePhone(contact.phone, user.phone, otherContacts);

    await updateTrustedContact(transaction, userId, contact);
    return listTrustedContacts(transaction, userId);
  });
}

/** An id that is not one of the user's contacts changes nothing, so a repeat succeeds. */
export async function removeContact(
  context: BaseContext,
  userId: string,
  contactId: string,
): Promise<TrustedContact[]> {
  await deleteTrustedContact(context.pool, userId, contactId);
  return listTrustedContacts(context.pool, userId);
}
