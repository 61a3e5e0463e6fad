import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isUndefined, omitBy } from 'es-toolkit';
import { aPilot } from '../world/builders';
import type { Asset, KillmailDetail, Pilot, Price } from '../world/types';

interface PublicCharacter {
  name: string;
  birthday: string;
  corporation_id: number;
  security_status?: number;
}

export interface Recording {
  pilot: Pilot;
  hasLocation: boolean;
  prices: Price[];
  killmails: KillmailDetail[];
  recent: { killmail_id: number; killmail_hash: string }[];
}

function read<Body>(file: string): Body | undefined {
  try {
    return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : undefined;
  } catch (cause) {
    throw new Error(`${file} could not be read as JSON.`, { cause });
  }
}

function readAll<Body>(folder: string, pattern: RegExp): Body[] {
  return (existsSync(folder) ? readdirSync(folder) : [])
    .filter((name) => pattern.test(name))
    .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }))
    .flatMap((name) => read<Body | Body[]>(path.join(folder, name)) ?? []);
}

/** Only `pilot/character.json` and `pilot/headers.json` must be there. */
export function readRecording(dir: string): Recording {
  const pilotFolder = path.join(dir, 'pilot');
  const reply = <Body>(name: string) => read<Body>(path.join(pilotFolder, `${name}.json`));
  const character = reply<PublicCharacter>('character');
  // No body holds the character's id, but the recorded addresses do.
  const id = JSON.stringify(reply('headers') ?? {}).match(/\/characters\/(\d+)/)?.[1];
  if (!character || !id) {
    throw new Error(
      `${dir} is not a recording: it needs pilot/character.json and pilot/headers.json.`
    );
  }

  const recorded: Partial<Pilot> = {
    id: Number(id),
    name: character.name,
    account: 'Recording',
    blurb: 'Replayed from recorded replies',
    corporationId: character.corporation_id,
    birthday: character.birthday,
    securityStatus: character.security_status,
    skills: reply('skills'),
    skillqueue: reply('skillqueue'),
    attributes: reply('attributes'),
    implants: reply('implants'),
    clones: reply('clones'),
    location: reply('location'),
    ship: reply('ship'),
    wallet: reply('wallet'),
    journal: reply('journal'),
    transactions: reply('transactions'),
    contracts: reply('contracts'),
    assets: readAll<Asset>(pilotFolder, /^assets(\.page\d+)?\.json$/),
  };

  return {
    pilot: aPilot(omitBy(recorded, isUndefined)),
    hasLocation: recorded.location !== undefined,
    prices: read(path.join(dir, 'market', 'prices.json')) ?? [],
    killmails: readAll(path.join(dir, 'killmails'), /\.json$/),
    recent: reply('killmails-recent') ?? [],
  };
}
