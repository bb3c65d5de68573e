export const map = {
  description: 'Mapa',
  recenter: 'Centralizar o mapa',
  pickup: 'Embarque',
  destination: 'Destino',
};
