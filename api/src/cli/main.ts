import { Command, Option } from 'commander';
import { serve, type ServeOptions } from './serve.ts';

const program = new Command('pacemark');

const listening = (command: Command) =>
  command
    .option('--port <port>', 'port to listen on', Number, 4700)
    .option('--host <address>', 'address to listen on');

listening(program.command('serve').description('run the server and its web app'))
  .option('--data <dir>', 'folder for the database and attachments', 'data')
  .option('--database-url <url>', 'use this PostgreSQL database instead of SQLite')
  .addOption(
    new Option('--smtp-url <url>', 'mail sign-in codes through this server').env('SMTP_URL'),
  )
  .option('--mail-from <address>', 'sender of those mails', 'Pacemark <pacemark@localhost>')
  .option('--open-signup', 'let people create further organisations')
  .option('--stand-in', 'an empty in-memory server that takes the code 000000')
  .action(serve);

listening(
  program.command('demo').description('run the stand-in with a sample organisation'),
).action((options: ServeOptions) => serve({ ...options, standIn: true, demo: true }));

await program.parseAsync();
