import type { Language } from '@pertinho/shared';

const portugueseTexts = {
  labels: {
    pageTitle: 'Corrida ao vivo · Pertinho',
    recenter: 'Centralizar o mapa',
    callPolice: 'Ligar 190',
    privacy: 'Privacidade',
    plate: 'Placa',
    coordinates: 'Posição para informar à polícia',
    mapUnavailable: 'O mapa não carregou. Você ainda pode acompanhar a corrida abaixo.',
    reload: 'Tentar de novo',
  },
  notices: {
    loading: { title: 'Abrindo a corrida…', body: '' },
    unreachable: {
      title: 'Sem conexão',
      body: 'Confira sua internet. A corrida aparece aqui assim que a conexão voltar.',
    },
    ended: {
      title: 'Corrida encerrada',
      body: 'A corrida terminou ou o link expirou. A posição não aparece mais aqui.',
    },
  },
  connection: {
    connected: 'Ao vivo',
    lowAccuracy: 'GPS fraco',
    stale: 'Atualizando…',
    locationTimeout: 'Conexão com o motorista perdida',
    clientDisconnected: 'Você está sem conexão',
  },
  phoneLost: 'Conexão com o celular perdida',
  legs: { pickup: 'Embarque', destination: 'Destino' },
  driver: 'Motorista',
  searching: 'Procurando motorista',
  rideEnded: 'A corrida foi encerrada.',
  noPosition: 'Ainda sem posição.',
  waitingAtPickup: 'Aguardando no local de embarque',
  positionSources: {
    passenger: 'Posição do celular do passageiro.',
    driver: 'Posição do celular do motorista.',
  },
  formatOnTheWay: (name: string) => `${name} está a caminho`,
  formatArrived: (name: string) => `${name} chegou`,
  inProgress: 'Corrida em andamento',
  formatEmergency: (name: string) => `${name} pediu socorro`,
  formatArrival: (time: string) => `chega às ${time}`,
  formatAge: (duration: string) => `há ${duration}`,
  formatLastPosition: (age: string) => `Última posição ${age}.`,
};

export type SharedRideTexts = typeof portugueseTexts;

const englishTexts: SharedRideTexts = {
  labels: {
    pageTitle: 'Live ride · Pertinho',
    recenter: 'Recentre the map',
    callPolice: 'Call 190',
    privacy: 'Privacy',
    plate: 'Plate',
    coordinates: 'Position to give the police',
    mapUnavailable: 'The map did not load. You can still follow the ride below.',
    reload: 'Try again',
  },
  notices: {
    loading: { title: 'Opening the ride…', body: '' },
    unreachable: {
      title: 'No connection',
      body: 'Check your internet. The ride appears here as soon as the connection is back.',
    },
    ended: {
      title: 'Ride ended',
      body: 'The ride is over or the link has expired. The position is no longer shown.',
    },
  },
  connection: {
    connected: 'Live',
    lowAccuracy: 'Weak GPS',
    stale: 'Updating…',
    locationTimeout: 'Connection with driver lost',
    clientDisconnected: 'You are offline',
  },
  phoneLost: 'Connection with the phone lost',
  legs: { pickup: 'Pickup', destination: 'Destination' },
  driver: 'Driver',
  searching: 'Looking for a driver',
  rideEnded: 'The ride has ended.',
  noPosition: 'No position yet.',
  waitingAtPickup: 'Waiting at the pickup',
  positionSources: {
    passenger: "Position of the passenger's phone.",
    driver: "Position of the driver's phone.",
  },
  formatOnTheWay: (name) => `${name} is on the way`,
  formatArrived: (name) => `${name} has arrived`,
  inProgress: 'Ride in progress',
  formatEmergency: (name) => `${name} asked for help`,
  formatArrival: (time) => `arrives at ${time}`,
  formatAge: (duration) => `${duration} ago`,
  formatLastPosition: (age) => `Last position ${age}.`,
};

export const TEXTS: Record<Language, SharedRideTexts> = {
  'pt-BR': portugueseTexts,
  en: englishTexts,
};
