import { LANGUAGES } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { buildEmergencyText } from './emergencyText';

const facts = {
  userName: 'Cláudia Alves',
  plate: 'ABC1D23',
  createdAtMs: Date.UTC(2027, 0, 9, 0, 4),
  timeZone: 'America/Sao_Paulo',
  linkUrl: `https://app.pertinho.example/s/${'a'.repeat(32)}`,
};

describe('buildEmergencyText', () => {
  it("gives the first name, the time in the city's zone, the plate and the link", () => {
    expect(buildEmergencyText(facts, 'pt-BR')).toBe(
      `Pertinho: Claudia pediu socorro em uma corrida (08/01, 21:04). Placa ABC1D23. ${facts.linkUrl}`,
    );
  });

  it.each([
    ['golpe.example/pix', 'golpe'],
    ['Ligue:0800123456', 'Ligue'],
    ['GanheDinheiroAgoraSemSairDeCasa', 'GanheDinheiroAg'],
    ['🚨 11999990000', 'Someone'],
  ])('reduces the name %s to %s', (userName, expectedName) => {
    const text = buildEmergencyText({ ...facts, userName, plate: null, linkUrl: null }, 'en');

    expect(text).toBe(`Pertinho: ${expectedName} raised an emergency on a ride (08/01, 21:04).`);
  });

  it.each(LANGUAGES)('fits one SMS of 160 unaccented characters in %s', (language) => {
    const text = buildEmergencyText({ ...facts, userName: 'ã'.repeat(80) }, language);

    expect(text).toMatch(/^[ -z]{1,160}$/);
  });
});
