import type { Message } from '@pertinho/shared';
import { getOnlyRow, type Database } from '../pool';

const MESSAGE_COLUMNS = `id, client_id AS "clientId", ride_id AS "rideId", sender_id AS "senderId",
  text, to_epoch_ms(sent_at) AS "sentAtMs"`;

/** Returns the new message, or undefined if the sender has already used `clientId`. */
export async function insertMessage(
  database: Database,
  message: Omit<Message, 'id'>,
): Promise<Message | undefined> {
  const { rows } = await database.query<Message>(
    `INSERT INTO messages (client_id, ride_id, sender_id, text, sent_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING RETURNING ${MESSAGE_COLUMNS}`,
    [message.clientId, message.rideId, message.senderId, message.text, new Date(message.sentAtMs)],
  );
  return rows[0];
}

/** Returns the ride's messages, oldest first. */
export async function listMessages(database: Database, rideId: string): Promise<Message[]> {
  const { rows } = await database.query<Message>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE ride_id = $1 ORDER BY sent_at, sequence_number`,
    [rideId],
  );
  return rows;
}

export async function countMessages(database: Database, rideId: string): Promise<number> {
  const result = await database.query<{ count: number }>(
    'SELECT count(*)::integer FROM messages WHERE ride_id = $1',
    [rideId],
  );
  return getOnlyRow(result).count;
}
