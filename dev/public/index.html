<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Fivebar</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      #splash {
        position: fixed;
        inset: 0;
        z-index: 1;
        display: grid;
        place-content: center;
        padding: 24px;
        background: #032338;
        color: #fff;
        font:
          20px system-ui,
          sans-serif;
      }
      #announcer {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }

      /* react-native-safe-area-context reads the insets from this element's padding. */
      .simulated-insets > div[style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }
      /* A phone with a home button, then a phone in landscape. */
      @media (pointer: coarse) and (max-height: 667px) {
        .simulated-insets > div[style*='safe-area-inset'] {
          padding: 20px 0 0 !important;
        }
      }
      @media (pointer: coarse) and (max-height: 500px) {
        .simulated-insets > div[style*='safe-area-inset'] {
          padding: 0 47px 21px !important;
        }
      }

      /* In a desktop window, the body is a phone-sized frame. */
      @media (pointer: fine) and (min-width: 1100px) {
        html {
          display: grid;
          place-content: center;
          background: #c9d6df;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 48px);
          contain: strict;
          border-radius: 24px;
          box-shadow:
            0 0 0 10px #10181f,
            0 24px 64px #0006;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">Fivebar</div>
    <div id="announcer" aria-live="polite"></div>
    <script>
      // React Native's window dimensions come from the root element: make them the frame's.
      Object.defineProperties(document.documentElement, {
        clientWidth: { get: () => document.body.clientWidth },
        clientHeight: { get: () => document.body.clientHeight },
      });
      // With a visual viewport, react-native-web would take the narrow frame for a zoomed page.
      Object.defineProperty(window, 'visualViewport', { value: null });
    </script>
  </body>
</html>
