import { isIP } from 'node:net';
import { Option } from 'commander';
import { Failure } from './failure.ts';

type Parser = (text: string, name: string) => unknown;

/** A flag that can also be given as an environment variable: `--mail-from` as PACEMARK_MAIL_FROM. */
function flag(usage: string, description: string, parse: Parser = (text) => text, env?: string) {
  const option = new Option(usage, description);
  const variable = env ?? `PACEMARK_${option.name().toUpperCase().replaceAll('-', '_')}`;
  // Service files and containers often set a variable to nothing to mean that it is unset.
  if (process.env[variable] === '') delete process.env[variable];
  return option
    .env(variable)
    .argParser((text) => parse(text.trim(), `--${option.name()} (${variable})`));
}

const yesOrNo: Parser = (text, name) => {
  if (/^(true|yes|on|1)$/i.test(text)) return true;
  if (/^(false|no|off|0)$/i.test(text)) return false;
  throw new Failure(`${name} must be true or false.`);
};

const toggle = (name: string, description: string) =>
  flag(`${name} [true|false]`, description, yesOrNo).preset('true');

const portNumber: Parser = (text, name) => {
  if (/^\d+$/.test(text) && Number(text) < 2 ** 16) return Number(text);
  throw new Failure(`${name} must be a number from 0 to 65535.`);
};

/** The message never repeats the URL, which may hold a password. */
const urlLike =
  (protocols: string[], example: string): Parser =>
  (text, name) => {
    const protocol = URL.parse(text)?.protocol ?? '';
    if (protocols.includes(protocol) && text.includes('://')) return text;
    throw new Failure(`${name} must be a URL such as ${example}.`);
  };

function isAddressOrRange(text: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const mostBits = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return Number(bits) >= 1 && Number(bits) <= mostBits;
}

const addressList: Parser = (text, name) => {
  const addresses = text.split(',').map((address) => address.trim());
  if (addresses.every(isAddressOrRange)) return addresses;
  throw new Failure(`${name} must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8.`);
};

export const flags = {
  port: flag('--port <port>', 'port to listen on', portNumber).default(4700),
  host: flag(
    '--host <address>',
    'address to listen on; by default all, or loopback for the stand-in',
  ),
  data: flag('--data <dir>', 'folder for the database and attachments').default('data'),
  databaseUrl: flag(
    '--database-url <url>',
    'use this PostgreSQL database instead of SQLite',
    urlLike(['postgres:', 'postgresql:'], 'postgres://user:password@host/database'),
  ),
  smtpUrl: flag(
    '--smtp-url <url>',
    'mail sign-in codes through this server instead of printing them',
    urlLike(['smtp:', 'smtps:'], 'smtps://user:password@host'),
    'SMTP_URL',
  ),
  mailFrom: flag('--mail-from <address>', 'sender of those mails').default(
    'Pacemark <pacemark@localhost>',
  ),
  trustProxy: flag(
    '--trust-proxy <addresses>',
    'believe X-Forwarded-For from these reverse proxies',
    addressList,
  ),
  openSignup: toggle('--open-signup', 'let people create further organisations'),
  standIn: toggle('--stand-in', 'an empty in-memory server that takes the code 000000'),
};
