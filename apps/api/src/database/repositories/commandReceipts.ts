import type { Database } from '../pool';

export async function insertCommandReceipt(
  database: Database,
  rideId: string,
  clientId: string,
): Promise<void> {
  await database.query('INSERT INTO command_receipts (ride_id, client_id) VALUES ($1, $2)', [
    rideId,
    clientId,
  ]);
}

export async function hasCommandReceipt(
  database: Database,
  rideId: string,
  clientId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT 1 FROM command_receipts WHERE ride_id = $1 AND client_id = $2',
    [rideId, clientId],
  );
  return rowCount === 1;
}
