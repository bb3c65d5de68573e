import { expect, it } from 'vitest';
import { createNameSpeller } from './nameSpelling';

const OSM_NAMES = ['Rua Sete de Setembro', 'Rua Alvaro Brito', 'Rua Álvaro Brito', 'RUA DO SOL'];

it.each([
  ['RUA 7 DE SETEMBRO', 'Rua Sete de Setembro'],
  ['RUA ALVARO BRITO', 'Rua Álvaro Brito'],
  ['TRAVESSA ALVARO DOS SANTOS', 'Travessa Álvaro dos Santos'],
  ['RUA DO SOL', 'Rua do Sol'],
  ['PRACA JOAO XXIII', 'Praça João XXIII'],
  ['RUA DA ABOLICAO', 'Rua da Abolição'],
  ['RUA GASTAO OSORIO', 'Rua Gastão Osório'],
  ['RODOVIA BR 376', 'Rodovia BR 376'],
  ['RUA DO 13 DE MAIO', 'Rua do 13 de Maio'],
  ['RUA E', 'Rua E'],
])('spells %s as %s', (name, expectedSpelling) => {
  expect(createNameSpeller(OSM_NAMES)(name)).toBe(expectedSpelling);
});
