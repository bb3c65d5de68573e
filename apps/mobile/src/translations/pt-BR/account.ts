export const account = {
  name: 'Nome',
  phone: 'Número do celular',
  refusedDuringRide: 'Durante uma corrida não é possível sair nem excluir a conta.',
  profile: {
    changePhoto: 'Trocar foto',
    photoTitle: 'Foto do perfil',
    photoSaved: 'Foto atualizada.',
    editName: 'Alterar nome',
    nameSaved: 'Nome atualizado.',
    detailsSection: 'Seus dados',
    accountSection: 'Conta',
    lockedWhileOnline: 'Fique offline para alterar seus dados.',
    lockedDuringRide: 'Você poderá alterar seus dados quando a corrida terminar.',
  },
  reapproval: {
    title: 'Seu cadastro volta para análise',
    message:
      'Se você trocar o nome ou a foto, só poderá ficar online depois de uma nova aprovação.',
    confirm: 'Alterar mesmo assim',
  },
  city: {
    label: 'Cidade',
    change: 'Trocar de cidade',
    saved: 'Cidade atualizada.',
    useLocation: 'Usar minha localização',
    locationUse: 'Assim encontramos a sua cidade.',
    current: 'Você está aqui',
    unservedTitle: 'Ainda não atendemos onde você está',
    unservedMessage: 'Escolha a cidade em que você vai usar o Pertinho.',
    emptyTitle: 'Ainda não atendemos nenhuma cidade',
    emptyMessage: 'Estamos preparando tudo. Volte em breve.',
  },
  signOut: {
    action: 'Sair da conta',
    title: 'Sair da conta?',
    message: 'Para voltar, basta confirmar seu número com um novo código.',
  },
  deletion: {
    action: 'Excluir minha conta',
    title: 'Excluir sua conta?',
    message:
      'Sua conta é encerrada agora, e isso não pode ser desfeito. Nome, telefone, fotos, documentos, contatos e mensagens são apagados em até 30 dias. As corridas ficam guardadas sem identificar você.',
    confirm: 'Excluir definitivamente',
    done: 'Sua conta foi excluída.',
  },
  contacts: {
    explanation:
      'Se você acionar a emergência em uma corrida, estas pessoas recebem um SMS com a sua localização ao vivo.',
    emptyTitle: 'Nenhum contato ainda',
    emptyMessage:
      'Escolha até {{maxCount}} pessoas para receber sua localização ao vivo, por SMS, se você acionar a emergência.',
    count: '{{contactCount}} de {{maxCount}} contatos',
    limitReached: 'Para adicionar outra pessoa, remova um dos contatos.',
    add: 'Adicionar contato',
    edit: 'Editar contato',
    editNamed: 'Editar {{name}}',
    deleteNamed: 'Remover {{name}}',
    deleteTitle: 'Remover este contato?',
    deleteMessage: '{{name}} não vai mais receber seus alertas de emergência.',
    deleteConfirm: 'Remover contato',
    saved: 'Contato salvo.',
    deleted: 'Contato removido.',
  },
  suspension: {
    title: 'Sua conta está suspensa',
    message:
      'Por enquanto você não pode usar o Pertinho. Se acha que houve um engano, fale com a nossa central.',
    emergencyLinkActive:
      'Sua localização ao vivo ainda está sendo compartilhada pelo alerta de emergência.',
    stopEmergencyLink: 'Parar de compartilhar',
    callSupport: 'Ligar para a central',
  },
};
