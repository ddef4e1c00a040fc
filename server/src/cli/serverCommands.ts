import type { Command } from 'commander';
import { readSettings } from '../settings';
import { runServer } from './listen';

export function addServerCommands(program: Command): void {
  program
    .command('try')
    .description('run a local trial with the starter spots, on a database of its own')
    .option('--lan', 'let phones on the same network connect')
    .action(async ({ lan }: { lan?: boolean }) => {
      // HOST is passed over, so that only --lan can open a trial to the network.
      await runServer(readSettings({ ...process.env, HOST: lan ? '0.0.0.0' : '127.0.0.1' }, 'trial'), true);
    });

  program
    .command('serve')
    .description('run the real server')
    .option('--no-starter-spots', 'do not load the starter spots')
    .action(async ({ starterSpots }: { starterSpots: boolean }) => {
      await runServer(readSettings(process.env, 'real'), starterSpots);
    });
}
