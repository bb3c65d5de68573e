import { formatPhone } from '@pertinho/shared';
import { assertDatabaseMigrated } from '../database/migrate';
import { createOperatorAccount } from '../services/accounts/operatorAccounts';
import { runCommand } from './runCommand';

const [phone, name, ...extraArguments] = process.argv.slice(2);

if (phone === undefined || name === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run operator:create -- PHONE NAME');
  console.error('Example: npm run operator:create -- "(64) 99999-0000" "Ana Lima"');
  process.exitCode = 1;
} else {
  await runCommand(async (pool, config) => {
    await assertDatabaseMigrated(config.DATABASE_URL);
    const operator = await createOperatorAccount(pool, { phone, name });
    console.log(`Operator ${operator.name}, ${formatPhone(operator.phone)}: ${operator.status}.`);
  });
}
