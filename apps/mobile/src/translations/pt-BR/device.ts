export const device = {
  channels: {
    offer: 'Pedidos de corrida',
    ride: 'Andamento da corrida',
    chat: 'Mensagens',
    account: 'Sua conta',
    emergency: 'Emergências',
  },
};
