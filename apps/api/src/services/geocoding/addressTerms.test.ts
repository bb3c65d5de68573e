import { expect, it } from 'vitest';
import { getNameKey } from './addressTerms';

it.each([
  ['R. Quinze A', 'Rua 15-A'],
  ['Rua Vinte e Um de Abril', 'RUA 21 DE ABRIL'],
  ['Rua Cento e Vinte e Três', 'Rua 123'],
  ['Rua 1º de Maio', 'Rua Primeiro de Maio'],
  ['Rua XV de Novembro', 'Rua 15 de Novembro'],
  ['Rua SA-03', 'Rua SA3'],
  ["Av. Profª Joana D'Arc", 'AVENIDA PROFESSORA JOANA DARC'],
])('gives "%s" and "%s" the same key', (name, otherName) => {
  expect(getNameKey(name)).toBe(getNameKey(otherName));
});

it.each([
  ['Rua 20 Um', 'rua 20 1'],
  ['Rua Sete Dois', 'rua 7 2'],
  ['Rua R', 'rua r'],
  ['Rua E', 'rua e'],
])('keeps the separate terms of "%s"', (name, expectedKey) => {
  expect(getNameKey(name)).toBe(expectedKey);
});
