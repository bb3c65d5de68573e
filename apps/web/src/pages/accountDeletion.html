<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title data-text="pageTitle">Excluir conta · Pertinho</title>
    <link rel="icon" href="/src/icon.svg" />
    <link rel="stylesheet" href="/src/styles/document.css" />
    <script type="module" src="/src/accountDeletion/main.ts"></script>
  </head>
  <body>
    <header><span class="wordmark">pertinho</span></header>
    <main>
      <h1 data-text="title">Excluir minha conta</h1>
      <p id="introduction" class="introduction" data-text="introduction"></p>
      <noscript>Ative o JavaScript do navegador para excluir sua conta do Pertinho.</noscript>

      <fieldset id="controls">
        <form id="phone-step" class="card" novalidate hidden>
          <label for="phone" data-text="phone"></label>
          <div class="field-row">
            <span class="country-code">+55</span>
            <input
              id="phone"
              type="tel"
              autocomplete="tel-national"
              placeholder="(00) 00000-0000"
              aria-describedby="phone-error"
            />
          </div>
          <p id="phone-error" class="field-error" role="alert"></p>
          <button class="button" data-text="sendCode"></button>
        </form>

        <form id="code-step" class="card" novalidate hidden>
          <label for="code" data-text="code"></label>
          <p id="code-hint" class="caption"></p>
          <input
            id="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            aria-describedby="code-hint code-error"
          />
          <p id="code-error" class="field-error" role="alert"></p>
          <button class="button destructive" data-text="deleteAccount"></button>
          <div class="field-row">
            <button
              id="change-phone"
              type="button"
              class="link-button"
              data-text="changePhone"
            ></button>
            <button id="resend" type="button" class="link-button"></button>
          </div>
        </form>

        <section id="done-step" class="card" tabindex="-1" hidden>
          <h2 data-text="doneTitle"></h2>
          <p data-text="doneBody"></p>
        </section>
      </fieldset>

      <section class="card">
        <h2 data-text="effectsTitle"></h2>
        <ul>
          <li data-text="effectAccess"></li>
          <li data-text="effectErasure"></li>
          <li data-text="effectKept"></li>
        </ul>
      </section>
    </main>
    <footer>
      <a href="{{paths.privacyNotice}}" class="link-button" data-text="privacy"></a>
      <p class="caption">{{companyName}}</p>
      <p class="caption">
        <span data-text="support"></span>
        <a href="tel:{{supportPhone}}">{{formattedSupportPhone}}</a>
      </p>
    </footer>
  </body>
</html>
