<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page/styles.css" />
    <title>Chiaro viewer</title>
  </head>
  <body>
    <noscript>The Chiaro viewer needs JavaScript.</noscript>
    <main id="page" hidden>
      <div class="stage">
        <div
          id="scene"
          role="img"
          tabindex="0"
          aria-label="Face in 3D. The arrow keys turn it; plus and minus zoom."
        ></div>
        <div id="scene-problem" class="message" hidden>
          <span id="scene-problem-icon" class="icon-disc"></span>
          <p class="subheading">3D view not available</p>
          <p class="secondary">
            Turn on WebGL in this browser’s settings, then reload. You can still pair and read the
            plan.
          </p>
        </div>
        <div id="scanner" hidden>
          <video id="camera" autoplay muted playsinline aria-hidden="true"></video>
          <div class="viewfinder"></div>
        </div>
        <div class="stage-toolbar">
          <p id="status-chip" class="chip" role="status"></p>
          <button id="recentre" type="button" class="floating" hidden><span>Recentre</span></button>
        </div>
        <p id="orbit-hint" class="caption secondary" hidden>
          Drag to turn · Scroll or pinch to zoom
        </p>
      </div>

      <div class="sheet">
        <section id="pairing" class="sheet-body">
          <header>
            <h1 class="title" tabindex="-1">Chiaro viewer</h1>
            <p class="lead secondary">
              See your colour plan in 3D. On the phone, open <b>Pair headset</b> and tap
              <b>Start pairing</b>.
            </p>
          </header>
          <div>
            <button id="scan" type="button" class="large primary">
              <span id="scan-label">Scan QR code</span>
            </button>
            <p id="scan-error" class="error" role="alert"></p>
          </div>
          <p class="divider caption secondary">or type what the phone shows</p>
          <form id="pairing-form" novalidate autocomplete="off">
            <div>
              <label for="address">Address</label>
              <input
                id="address"
                inputmode="url"
                autocapitalize="none"
                spellcheck="false"
                placeholder="192.168.1.20:50123"
                aria-describedby="address-error"
              />
              <p id="address-error" class="error" role="alert"></p>
            </div>
            <div>
              <label for="code">Code</label>
              <input
                id="code"
                inputmode="numeric"
                enterkeyhint="go"
                placeholder="6 digits"
                aria-describedby="code-error"
              />
              <p id="code-error" class="error" role="alert"></p>
            </div>
            <button class="large">Connect</button>
          </form>
          <p class="caption secondary">
            Both devices need the same Wi-Fi. The camera only reads the QR code, and nothing is
            saved on this device.
          </p>
        </section>

        <section id="status" class="sheet-body message" aria-live="polite" hidden>
          <span id="status-icon" class="icon-disc"></span>
          <h1 id="status-title" class="heading" tabindex="-1"></h1>
          <p id="status-message" class="secondary"></p>
        </section>

        <section id="plan" class="sheet-body" hidden>
          <header>
            <h1 id="plan-title" class="heading" tabindex="-1"></h1>
            <p id="plan-summary" class="caption secondary"></p>
          </header>
          <ol id="plan-rows"></ol>
          <div id="legend"></div>
        </section>

        <footer id="actions" hidden>
          <p id="immersive-error" class="error" role="alert"></p>
          <button id="session-action" type="button" class="large"></button>
          <button id="enter-immersive" type="button" class="large primary" hidden></button>
        </footer>
      </div>
    </main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
