<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <title>Spritefold preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* A phone app has no text selection, tap highlight, focus ring or scroll bar track. */
      * {
        -webkit-tap-highlight-color: transparent;
        scrollbar-width: none;
      }
      body {
        user-select: none;
      }
      input,
      textarea {
        outline: none;
      }
      img {
        pointer-events: none;
      }
      /* Canvases handle their own drags. The browser would take them for scrolling. */
      [role='img'] {
        touch-action: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
