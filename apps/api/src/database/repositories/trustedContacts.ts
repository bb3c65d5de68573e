import type { TrustedContact } from '@pertinho/shared';
import type { Database } from '../pool';

/** Returns the user's contacts by name. */
export async function listTrustedContacts(
  database: Database,
  userId: string,
): Promise<TrustedContact[]> {
  const { rows } = await database.query<TrustedContact>(
    'SELECT id, name, phone FROM trusted_contacts WHERE user_id = $1 ORDER BY name, id',
    [userId],
  );
  return rows;
}

export async function insertTrustedContact(
  database: Database,
  userId: string,
  contact: Omit<TrustedContact, 'id'>,
): Promise<void> {
  await database.query('INSERT INTO trusted_contacts (user_id, name, phone) VALUES ($1, $2, $3)', [
    userId,
    contact.name,
    contact.phone,
  ]);
}

export async function updateTrustedContact(
  database: Database,
  userId: string,
  contact: TrustedContact,
): Promise<void> {
  await database.query(
    'UPDATE trusted_contacts SET name = $3, phone = $4 WHERE user_id = $1 AND id = $2',
    [userId, contact.id, contact.name, contact.phone],
  );
}

export async function deleteTrustedContact(
  database: Database,
  userId: string,
  contactId: string,
): Promise<void> {
  await database.query('DELETE FROM trusted_contacts WHERE user_id = $1 AND id = $2', [
    userId,
    contactId,
  ]);
}
