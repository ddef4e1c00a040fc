import type { Command } from 'commander';
import { grantOperator } from '../accounts/users';
import { describeDatabase, openDatabase } from '../db/open';
import { OperatorError } from '../errors';
import { operatorSettings, requireDatabase, trialOption } from './operatorSettings';

async function runGrant(nickname: string, { trial }: { trial?: boolean }): Promise<void> {
  const settings = operatorSettings({ trial, mayTakeTrial: true });
  requireDatabase(settings);
  const database = describeDatabase(settings);
  const name = JSON.stringify(nickname);
  const db = await openDatabase(settings);
  try {
    if (!(await grantOperator(db, nickname))) {
      throw new OperatorError(`No member is named ${name} in ${database}. They have to sign in once first.`);
    }
    console.log(`${name} is now an operator in ${database}.`);
  } finally {
    await db.destroy();
  }
}

export function addGrantOperatorCommand(program: Command): void {
  program
    .command('grant-operator')
    .description('make a member an operator; safe while the server runs')
    .argument('<nickname>', "the member's nickname")
    .addOption(trialOption())
    .action(runGrant);
}
