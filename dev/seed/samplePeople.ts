import type { Category, Vehicle } from '@pertinho/shared';

export interface SamplePerson {
  name: string;
  phone: string;
}

export interface SampleDriver extends SamplePerson {
  vehicle: Vehicle;
}

/** The accounts that a developer signs in to. Their SMS codes appear in the terminal. */
export const TEST_LOGINS = {
  passenger: { name: 'Mariana Alves', phone: '+5564999990001' },
  driver: {
    name: 'Carlos Souza',
    phone: '+5564999990002',
    vehicle: {
      category: 'car',
      make: 'Chevrolet',
      model: 'Onix',
      colour: 'Prata',
      plate: 'ABC1D23',
      year: 2021,
    },
  } satisfies SampleDriver,
  operator: { name: 'Olga Prado', phone: '+5564999990003' },
};

export const SIMULATED_PASSENGER: SamplePerson = {
  name: 'Beatriz Nogueira',
  phone: '+5564999990004',
};

export const APPLICANT_DRIVER: SampleDriver = {
  name: 'Sebastião Aparecido de Albuquerque',
  phone: '+5564999990005',
  vehicle: {
    category: 'car',
    make: 'Volkswagen',
    model: 'Voyage',
    colour: 'Branco',
    plate: 'RVD7H41',
    year: 2019,
  },
};

const FLEET: [name: string, category: Category, make: string, model: string, colour: string][] = [
  ['Rafael Lima', 'car', 'Fiat', 'Argo', 'Branco'],
  ['Joana Pereira', 'moto', 'Honda', 'CG 160', 'Vermelho'],
  ['Helena Duarte', 'car_plus', 'Toyota', 'Corolla', 'Preto'],
  ['Tiago Moraes', 'car', 'Hyundai', 'HB20', 'Prata'],
  ['Luciana Campos', 'car', 'Renault', 'Kwid', 'Vermelho'],
  ['Edson Ribeiro', 'moto', 'Yamaha', 'Factor', 'Azul'],
  ['Marcos Teles', 'car', 'Volkswagen', 'Polo', 'Azul'],
  ['Cláudia Rezende', 'car_plus', 'Honda', 'City', 'Prata'],
  ['Wesley Faria', 'car', 'Fiat', 'Cronos', 'Preto'],
  ['Rosa Siqueira', 'car', 'Ford', 'Ka', 'Branco'],
];

export const SIMULATED_DRIVERS = FLEET.map(
  ([name, category, make, model, colour], index): SampleDriver => ({
    name,
    phone: `+556499999010${index}`,
    vehicle: { category, make, model, colour, plate: `PRT${index}E${42 + index}`, year: 2022 },
  }),
);
