import type { Command } from 'commander';

/** Adds the options of `SheetOptions`. */
export function withSheetOptions(command: Command): Command {
  return command
    .option(
      '--column <field=header>',
      'which column holds a field, such as name=계곡; can be repeated',
      (option, earlier: string[] = []) => [...earlier, option],
    )
    .option('--encoding <name>', 'such as cp949 or utf8 (default: detected)');
}
