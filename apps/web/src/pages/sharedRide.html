<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#F4F2ED" />
    <meta name="robots" content="noindex" />
    <meta name="description" content="Acompanhe esta corrida no mapa, sem instalar nada." />
    <title data-text="pageTitle">Corrida ao vivo · Pertinho</title>
    <link rel="icon" href="/src/icon.svg" />
    <link rel="stylesheet" href="/src/styles/sharedRide.css" />
    <script type="module" src="/src/sharedRide/main.ts"></script>
  </head>
  <body>
    <header id="top-bar"><span class="wordmark">pertinho</span></header>
    <main>
      <section id="notice" role="status">
        <span class="badge"
          ><svg viewBox="0 0 24 24" aria-hidden="true"><path id="notice-icon" /></svg
        ></span>
        <h1 id="notice-title"></h1>
        <p id="notice-body"></p>
        <noscript>Ative o JavaScript do navegador para acompanhar a corrida.</noscript>
        <a href="{{paths.privacyNotice}}" class="link-button" data-text="privacy">Privacidade</a>
      </section>

      <div id="ride" hidden>
        <div id="map"></div>
        <div id="map-unavailable" hidden>
          <p data-text="mapUnavailable"></p>
          <a href="" class="link-button" data-text="reload"></a>
        </div>
        <section id="sheet">
          <button id="recenter" type="button" hidden>
            <svg viewBox="0 0 24 24" aria-hidden="true"><path id="recenter-icon" /></svg>
            <span class="screen-reader-only" data-text="recenter"></span>
          </button>
          <div class="sheet-content">
            <div class="row">
              <div class="row-text">
                <div role="status">
                  <p id="connection"></p>
                  <h1 id="title"></h1>
                </div>
                <p id="subtitle" class="caption"></p>
              </div>
              <p id="eta" class="tile"><span id="minutes"></span> min</p>
              <p id="arrived" class="tile">
                <svg viewBox="0 0 24 24" aria-hidden="true"><path id="arrived-icon" /></svg>
              </p>
            </div>
            <progress id="progress" value="0" aria-labelledby="title"></progress>
            <a id="call-police" class="button destructive" href="tel:190">
              <svg viewBox="0 0 24 24" aria-hidden="true"><path id="call-icon" /></svg>
              <span data-text="callPolice"></span>
            </a>
            <div id="driver" class="card row">
              <span id="driver-initial" class="badge" aria-hidden="true"></span>
              <div class="row-text">
                <h2 id="driver-name"></h2>
                <p id="vehicle" class="caption"></p>
              </div>
              <span class="screen-reader-only" data-text="plate"></span>
              <p id="plate"></p>
            </div>
            <div id="target">
              <p id="target-leg" class="section-label"></p>
              <p id="target-label"></p>
            </div>
            <div id="position">
              <p class="section-label" data-text="coordinates"></p>
              <p id="coordinates"></p>
            </div>
          </div>
        </section>
      </div>
    </main>
  </body>
</html>
