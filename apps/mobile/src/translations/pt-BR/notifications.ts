export const notifications = {
  accepted: { title: '{{name}} está a caminho' },
  approaching: { title: '{{name}} chega em cerca de 1 minuto' },
  arrived: { title: '{{name}} chegou' },
  vehicle: '{{make}} {{model}} {{colour}} · {{plate}}',
  cancelled: {
    title: 'Corrida cancelada',
    passenger: 'O passageiro cancelou a corrida.',
    driver: 'O motorista cancelou. Toque para pedir de novo.',
    system: 'A corrida foi cancelada pelo Pertinho.',
  },
  endedEarly: { title: 'Corrida encerrada', body: 'Toque para ver o valor a receber.' },
  noDriver: { title: 'Nenhum motorista disponível', body: 'Toque para tentar de novo.' },
  offer: { title: 'Novo pedido de corrida', body: '{{fare}} · embarque em {{pickup}}' },
  locationTask: {
    driver: {
      title: 'Pertinho está usando sua localização',
      body: 'Para você receber corridas e o passageiro acompanhar o trajeto.',
    },
    passenger: {
      title: 'Acompanhando sua corrida',
      body: 'Sua localização só é enviada se você compartilhar a corrida ou pedir ajuda.',
    },
  },
  errors: {
    NETWORK_ERROR: 'Sem conexão com o Pertinho. Confira sua internet e tente de novo.',
    SIGNED_OUT: 'Sua sessão terminou. Entre de novo.',
    NO_CURRENT_RIDE: 'Você não tem uma corrida no momento.',
    SIGN_OUT_RIDE_ACTIVE: 'Termine ou cancele sua corrida antes de sair.',
    OUTBOX_NOT_EMPTY: 'Ainda há dados da sua corrida para enviar. Conecte-se à internet primeiro.',
    LOCATION_DENIED: 'Permita o acesso à localização para ficar online.',
    LOCATION_APPROXIMATE: 'Ative a localização exata para ficar online.',
    GPS_OFF: 'Ligue o GPS para ficar online.',
    LOCATION_TASK_FAILED: 'Não foi possível iniciar a localização. Tente de novo.',
    UNEXPECTED: 'Algo deu errado. Tente de novo.',
  },
};
