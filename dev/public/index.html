<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Slugmark</title>
    <link rel="icon" href="data:," />
    <style>
      /* prettier-ignore */
      :root { --css-interop-darkMode: media; color-scheme: light dark; }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* A multiline field grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A browser scrolls a clipped view to show a focused field. A phone never does. */
      [style*='overflow: hidden'],
      .overflow-hidden {
        overflow: clip !important;
      }
      /* A covered screen keeps its layout, as on a phone. With none, its lists would draw every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
    <script>
      // Chromium takes a quick stroke for a fling even where nothing scrolls, and drops the next tap.
      addEventListener(
        'touchmove',
        (event) =>
          event.target.closest('[style*="touch-action: none"]') &&
          !event.target.closest('[role=dialog]') &&
          event.preventDefault(),
        { passive: false },
      );
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
