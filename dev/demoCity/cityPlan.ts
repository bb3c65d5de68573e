// The town is planned on a square lattice, in cells of about 20 m, and then bent into shape.

export const DEMO_CITY = {
  name: 'Vale do Ipê',
  state: 'GO',
  centerLat: -17.35,
  centerLng: -50.62,
  radiusKm: 4,
  timeZone: 'America/Sao_Paulo',
};

export type LatticePoint = [x: number, y: number];
export type LatticeBox = [minX: number, minY: number, maxX: number, maxY: number];

export interface District {
  name: string;
  box: LatticeBox;
  /** The number of cells between parallel streets, in each of the two directions. */
  spacing: [number, number];
  layout?: 'oneWay' | 'diagonal';
  streetNames: string;
}

export const DISTRICTS: District[] = [
  {
    name: 'Centro',
    box: [-30, -30, 30, 20],
    spacing: [5, 5],
    layout: 'oneWay',
    streetNames: `Padre Anchieta, Rui Barbosa, Santos Dumont, Tiradentes, Dom Pedro II,
      Sete de Setembro, Quinze de Novembro, Barão do Rio Branco, Treze de Maio, Castro Alves,
      José Bonifácio, Princesa Isabel, Marechal Deodoro, São Sebastião, Duque de Caxias,
      do Comércio, do Rosário, Cora Coralina`,
  },
  {
    name: 'Vila Operária',
    box: [-70, -30, -30, 20],
    spacing: [4, 8],
    streetNames: `Bahia, Ceará, Paraná, Sergipe, Maranhão, Piauí, Alagoas, Pernambuco, Amazonas,
      Tocantins, Paraíba, Minas Gerais, Mato Grosso, Rondônia, Amapá`,
  },
  {
    name: 'Jardim das Palmeiras',
    box: [30, -30, 78, 20],
    spacing: [6, 12],
    layout: 'diagonal',
    streetNames: `dos Buritis, das Acácias, dos Jatobás, das Aroeiras, dos Pequis, dos Cedros,
      das Paineiras, dos Jacarandás, das Figueiras, dos Angicos, das Mangueiras, dos Coqueiros,
      das Orquídeas, dos Girassóis, das Hortênsias, dos Lírios, das Violetas, das Begônias`,
  },
  {
    name: 'Santa Rita',
    box: [-30, -70, 30, -30],
    spacing: [9, 4],
    streetNames: `Santa Luzia, São Bento, Santo Antônio, São Jorge, Santa Clara, São Pedro,
      São Francisco, Santa Helena, São Lucas, Santa Cecília, São Vicente, São João, Santa Teresa`,
  },
  {
    name: 'São José',
    box: [-62, -62, -30, -30],
    spacing: [10, 6],
    layout: 'diagonal',
    streetNames: 'Esmeralda, Topázio, Rubi, Safira, Ametista, Turmalina, Cristal, Ágata, Diamante',
  },
  {
    name: 'Setor Universitário',
    box: [30, -58, 66, -30],
    spacing: [4, 7],
    streetNames: 'Carlos Chagas, Oswaldo Cruz, Paulo Freire, Vital Brazil, Anísio Teixeira',
  },
  {
    name: 'Morada do Sol',
    box: [-98, -20, -70, 12],
    spacing: [7, 4],
    streetNames: 'da Aurora, do Poente, das Estrelas, da Alvorada',
  },
  {
    name: 'Bela Vista',
    box: [-57, 36, 0, 76],
    spacing: [9, 4],
    streetNames: `dos Sabiás, dos Tucanos, das Araras, dos Canários, das Andorinhas, das Garças,
      dos Colibris, das Seriemas, dos Curiós, dos Pardais, das Gaivotas, dos Cardeais`,
  },
  {
    name: 'Alto da Serra',
    box: [0, 36, 48, 84],
    spacing: [12, 6],
    layout: 'diagonal',
    streetNames: `Machado de Assis, Cecília Meireles, Guimarães Rosa, Olavo Bilac, Jorge Amado,
      Monteiro Lobato, Gonçalves Dias, Mário de Andrade, Manuel Bandeira, Lima Barreto,
      Érico Veríssimo, Graciliano Ramos, José de Alencar, Clarice Lispector, Euclides da Cunha`,
  },
  {
    name: 'Recanto Verde',
    box: [48, 36, 76, 64],
    spacing: [4, 7],
    streetNames: 'Araguaia, Paranaíba, Corumbá, Meia Ponte, Xingu',
  },
];

/** Each avenue runs along an axis of the lattice or diagonally across it. */
export const AVENUES: [name: string, highway: string, from: LatticePoint, to: LatticePoint][] = [
  ['Avenida Brasil', 'primary', [-150, 0], [150, 0]],
  ['Avenida Goiás', 'secondary', [0, -120], [0, 84]],
  ['Avenida dos Ipês', 'secondary', [30, -70], [30, 36]],
  ['Avenida dos Ipês', 'secondary', [30, 36], [0, 66]],
  ['Avenida Juscelino Kubitschek', 'secondary', [-70, -30], [78, -30]],
  ['Avenida Getúlio Vargas', 'tertiary', [-30, -70], [-30, 76]],
  ['Avenida Beira-Rio', 'tertiary', [-70, 20], [78, 20]],
  ['Avenida das Águas', 'tertiary', [-57, 36], [76, 36]],
  ['Avenida da Saudade', 'tertiary', [-70, -30], [-70, 20]],
  ['Avenida do Cerrado', 'tertiary', [48, 36], [48, 84]],
];

export const PARKS: [name: string, tags: Record<string, string>, box: LatticeBox][] = [
  ['Praça da Matriz', { leisure: 'park' }, [0, 0, 5, 5]],
  ['Praça da Bandeira', { leisure: 'park' }, [-20, -20, -15, -15]],
  ['Praça dos Pioneiros', { leisure: 'park' }, [20, -15, 25, -10]],
  ['Praça do Trabalhador', { leisure: 'park' }, [-50, -14, -42, -6]],
  ['Parque dos Ipês', { leisure: 'park' }, [-39, 48, -30, 64]],
  ['Bosque Municipal', { leisure: 'park' }, [6, -54, 24, -42]],
  ['Estádio Municipal', { leisure: 'stadium' }, [50, -51, 58, -44]],
  ['Cemitério São Miguel', { landuse: 'cemetery' }, [-84, -20, -77, -12]],
];

/** Double blocks, such as a school's grounds, which interrupt the street between them. */
export const MERGED_BLOCKS: LatticeBox[] = [
  [10, -30, 20, -25],
  [-25, 10, -15, 15],
  [10, 10, 15, 20],
  [-15, -10, -5, -5],
  [5, -20, 10, -10],
  [20, 5, 30, 10],
  [-62, 2, -54, 10],
  [-42, -30, -34, -22],
  [-21, -58, -12, -50],
  [-21, 44, -12, 52],
];

export const LANDMARKS: [name: string, tags: Record<string, string>, point: LatticePoint][] = [
  ['Mercado Municipal', { amenity: 'marketplace' }, [26, 0.7]],
  ['Rodoviária', { amenity: 'bus_station' }, [-44, 0.7]],
  ['Hospital Municipal', { amenity: 'hospital' }, [13, -29.3]],
  ['Igreja Matriz de São Sebastião', { amenity: 'place_of_worship' }, [2.5, 6]],
  ['Prefeitura Municipal', { amenity: 'townhall' }, [-12, 0.8]],
  ['Shopping Vale do Ipê', { shop: 'mall' }, [63, 0.8]],
  ['UPA Bela Vista', { amenity: 'hospital' }, [-0.7, 50]],
  ['Faculdade do Vale', { amenity: 'university' }, [44, -30.8]],
  ['Fórum', { amenity: 'courthouse' }, [-17, 10.7]],
  ['Delegacia de Polícia', { amenity: 'police' }, [-30.7, -17]],
  ['Correios', { amenity: 'post_office' }, [8, -4.3]],
  ['Hotel Beira-Rio', { tourism: 'hotel' }, [12, 19.3]],
  ['Supermercado Boa Compra', { shop: 'supermarket' }, [0.7, -60]],
  ['Colégio Estadual Cora Coralina', { amenity: 'school' }, [-23, 15.7]],
  ['Escola Municipal Monteiro Lobato', { amenity: 'school' }, [48.7, 53]],
  ['Posto de Saúde Santa Rita', { amenity: 'clinic' }, [-16, -45.4]],
  ['Posto Trevo', { amenity: 'fuel' }, [84, 0.8]],
];

export const ESTABLISHMENT_KINDS = [
  'Padaria',
  'Farmácia',
  'Açougue',
  'Sorveteria',
  'Oficina',
  'Pizzaria',
  'Mercearia',
  'Academia',
  'Papelaria',
];
export const ESTABLISHMENT_NAMES = [
  'Central',
  'São José',
  'Estrela',
  'do Vale',
  'Primavera',
  'Dois Irmãos',
  'Bom Jesus',
  'Ipê Amarelo',
  'Real',
  'da Praça',
  'Goiana',
];
