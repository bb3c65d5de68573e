export const auth = {
  phone: {
    title: 'Sua corrida está pertinho',
    subtitle: 'Veja o preço antes, acompanhe no mapa e pague direto ao motorista.',
    you: 'Você',
    sessionRevoked:
      'Sua sessão terminou. Isso acontece, por exemplo, ao entrar em outro celular. Entre de novo para continuar.',
    submit: 'Receber código',
  },
  code: {
    title: 'Digite o código',
    sentTo: 'Enviamos um SMS para',
    label: 'Código de 6 dígitos',
    changePhone: 'Alterar o número {{phone}}',
    verifying: 'Conferindo o código…',
    remainingAttempts_one: 'Resta {{count}} tentativa.',
    remainingAttempts_other: 'Restam {{count}} tentativas.',
    resendIn: 'Reenviar código em',
    resend: 'Reenviar código',
    resent: 'Enviamos um novo código.',
  },
  role: {
    title: 'Vamos criar sua conta',
    question: 'Como você vai usar o Pertinho?',
    passenger: 'Quero pedir corridas',
    driver: 'Quero dirigir carro ou moto',
    nameHint: {
      passenger: 'É assim que o motorista vai chamar você.',
      driver: 'Use o nome que está na sua CNH.',
    },
    useAnotherPhone: 'Usar outro número',
  },
  city: {
    title: 'Qual é a sua cidade?',
    subtitle: 'Você pode trocar depois, no seu perfil.',
    submit: 'Confirmar cidade',
  },
};
