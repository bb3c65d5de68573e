import type { Language } from '@pertinho/shared';

const MAX_NAME_LENGTH = 15;

// Without accents the text stays in the GSM alphabet, where one SMS holds 160 characters, not 70.
const PHRASES = {
  'pt-BR': { unnamedUser: 'Alguem', event: 'pediu socorro em uma corrida', plate: 'Placa' },
  en: { unnamedUser: 'Someone', event: 'raised an emergency on a ride', plate: 'Plate' },
};

/** Returns the first run of letters, so that a name cannot carry a link, a number or a message. */
function findSafeFirstName(name: string): string | undefined {
  const unaccentedName = name.normalize('NFD').replace(/\p{Mark}/gu, '');
  return /[a-z]+/i.exec(unaccentedName)?.[0].slice(0, MAX_NAME_LENGTH);
}

interface EmergencyFacts {
  userName: string | null;
  plate: string | null;
  createdAtMs: number;
  timeZone: string;
  linkUrl: string | null;
}

/** The text has the time of the tap, because an alert can wait hours for a signal. */
export function buildEmergencyText(facts: EmergencyFacts, language: Language): string {
  const phrases = PHRASES[language];
  const name = findSafeFirstName(facts.userName ?? '') ?? phrases.unnamedUser;
  const localTime = new Date(facts.createdAtMs).toLocaleString('pt-BR', {
    timeZone: facts.timeZone,
    day: '2-digit',
    month: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  const parts = [
    `Pertinho: ${name} ${phrases.event} (${localTime}).`,
    facts.plate && `${phrases.plate} ${facts.plate}.`,
    facts.linkUrl,
  ];
  return parts.filter(Boolean).join(' ');
}
