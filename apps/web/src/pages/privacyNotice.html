<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Aviso de privacidade · Pertinho</title>
    <link rel="icon" href="/src/icon.svg" />
    <link rel="stylesheet" href="/src/styles/document.css" />
  </head>
  <body>
    <header><span class="wordmark">pertinho</span></header>
    <main>
      <h1>Aviso de privacidade</h1>
      <p class="introduction">
        A empresa <strong>{{companyName}}</strong> opera o Pertinho e é a controladora dos seus
        dados pessoais, nos termos da Lei Geral de Proteção de Dados (Lei 13.709/2018). Não vendemos
        dados, não exibimos anúncios e não recebemos dados de cartão ou Pix: o pagamento vai direto
        ao motorista.
      </p>

      <section class="card">
        <h2>Quais dados usamos, e para quê</h2>
        <ul>
          <li>
            <strong>Conta.</strong> Celular, nome, cidade, idioma e foto, para você entrar e ser
            reconhecido. Para passageiros, a foto é opcional.
          </li>
          <li>
            <strong>Cadastro de motorista.</strong> CPF, número da CNH, dados do veículo e fotos do
            rosto, da CNH e do veículo, para nossa equipe aprovar o cadastro. Guardamos as fotos sem
            os metadados de localização.
          </li>
          <li>
            <strong>Corridas.</strong> Embarque, destino, trajeto, horários, valor, forma de
            pagamento, mensagens, avaliações e motivos de cancelamento, para fazer a corrida,
            calcular o preço e manter seu histórico.
          </li>
          <li>
            <strong>Segurança.</strong> Nome e celular de até três contatos de confiança, alertas de
            emergência e o motivo de uma suspensão.
          </li>
          <li><strong>Endereço IP.</strong> Para limitar tentativas de acesso e evitar abusos.</li>
        </ul>
        <p>
          Tratamos esses dados para prestar o serviço que você pede, para proteger a vida e a
          segurança de quem está na corrida e pelo legítimo interesse de prevenir fraudes.
        </p>
      </section>

      <section class="card">
        <h2>Localização</h2>
        <ul>
          <li>
            <strong>Motorista.</strong> O app envia sua posição a cada 5 segundos enquanto você está
            online ou em corrida, mesmo com a tela apagada ou outro app aberto.
          </li>
          <li>
            <strong>Passageiro.</strong> Sua posição serve para sugerir a cidade e o embarque e
            mostrar os veículos por perto. Durante a corrida, o app a lê também com a tela apagada,
            mas só a envia se você compartilhar a corrida ou acionar a emergência. Sem a permissão,
            você pode digitar o embarque.
          </li>
          <li>
            <strong>Emergência.</strong> O celular de quem acionou o alerta envia a posição por até
            2 horas, mesmo depois da corrida, ou até essa pessoa interromper.
          </li>
        </ul>
        <p>
          Com os trajetos, calculamos a velocidade média de cada rua para melhorar as previsões de
          chegada. Essas médias não identificam pessoas nem corridas.
        </p>
      </section>

      <section class="card">
        <h2>Quem vê seus dados</h2>
        <ul>
          <li>
            <strong>A outra pessoa da corrida.</strong> Vê seu nome, sua foto e sua nota média; o
            passageiro vê também o veículo e onde ele está. O telefone só aparece do aceite até o
            fim da corrida. Antes de aceitar, o motorista vê o embarque, o destino e a nota do
            passageiro, sem nome nem telefone.
          </li>
          <li>
            <strong>Passageiros por perto.</strong> Veem a posição aproximada dos veículos
            disponíveis, sem identificação.
          </li>
          <li>
            <strong>Quem tem o link de uma corrida.</strong> Vê a posição, o embarque ou o destino,
            o primeiro nome do motorista, o veículo e a placa, até a corrida terminar ou o link ser
            desativado.
          </li>
          <li>
            <strong>Seus contatos de confiança.</strong> Em uma emergência, recebem um SMS com seu
            primeiro nome, a placa e um link com sua posição. A outra pessoa da corrida não é
            avisada.
          </li>
          <li>
            <strong>Nossa equipe.</strong> Vê cadastros, documentos, corridas, mensagens, alertas e
            avaliações individuais, para aprovar motoristas e tratar ocorrências.
          </li>
          <li>
            <strong>O serviço de envio de SMS.</strong> Recebe o número de destino e o texto dos
            códigos e alertas.
          </li>
          <li>
            <strong>Mapbox.</strong> O mapa do app é baixado dessa empresa, dos Estados Unidos, que
            assim recebe seu endereço IP, dados técnicos do aparelho e a área exibida. A telemetria
            da Mapbox fica desligada. A busca de endereços e as rotas são feitas no nosso servidor.
          </li>
          <li>
            <strong>Waze ou Google Maps.</strong> Recebem o ponto de embarque ou de destino quando o
            motorista escolhe navegar com eles.
          </li>
        </ul>
        <p>Nossas páginas na web não usam cookies nem carregam nada de terceiros.</p>
      </section>

      <section class="card">
        <h2>Por quanto tempo guardamos</h2>
        <table>
          <tr>
            <th scope="row">Trajetos, mensagens e posições de emergência</th>
            <td>{{retentionDays}} dias</td>
          </tr>
          <tr>
            <th scope="row">Última posição enviada pelo celular</th>
            <td>1 dia</td>
          </tr>
          <tr>
            <th scope="row">
              Fotos enviadas e não usadas, e números que não concluíram o cadastro
            </th>
            <td>7 dias</td>
          </tr>
          <tr>
            <th scope="row">Acesso de um aparelho sem uso</th>
            <td>180 dias</td>
          </tr>
          <tr>
            <th scope="row">Conta, documentos, contatos, avaliações e histórico de corridas</th>
            <td>Até a exclusão</td>
          </tr>
        </table>
        <p>
          Um dado apagado ainda pode constar de cópias de segurança, até que elas sejam
          substituídas.
        </p>
      </section>

      <section class="card">
        <h2>Exclusão da conta</h2>
        <p>
          Fora de uma corrida, você pode excluir a conta no Perfil do app ou na
          <a href="{{paths.accountDeletion}}">página de exclusão</a>. O acesso termina na hora, e os
          outros usuários passam a ver “Usuário excluído”.
        </p>
        <p>
          Apagamos nome, telefone, fotos, documentos, CPF, veículo, contatos, mensagens e
          comentários assim que sua última corrida completa {{erasureDelayDays}} dias. As corridas
          de um passageiro perdem também os endereços e os trajetos. Até lá, só nossa equipe vê
          esses dados.
        </p>
        <p>
          Se a conta estiver suspensa ou uma corrida sua tiver alerta de emergência, apagamos
          {{extendedErasureDelayDays}} dias após o pedido. Nesse período, o número e o CPF de uma
          conta suspensa não podem ser usados em outra.
        </p>
        <p>Valores, datas, distâncias e notas das corridas ficam guardados sem identificar você.</p>
      </section>

      <section class="card">
        <h2>Seus direitos</h2>
        <p>
          Você pode pedir confirmação do tratamento, acesso, correção, portabilidade ou eliminação
          dos seus dados, saber com quem os compartilhamos e se opor a um uso. Ligue para
          <a href="tel:{{supportPhone}}">{{formattedSupportPhone}}</a>. Você também pode reclamar à
          ANPD, a autoridade de proteção de dados.
        </p>
      </section>
    </main>
    <footer><p class="caption">{{companyName}}</p></footer>
  </body>
</html>
