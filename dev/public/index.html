<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Jadewell preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone's scroll indicators take no width. */
      * {
        scrollbar-width: none;
      }
      /* A text box shows focus with its own border. */
      input,
      textarea {
        outline: none;
      }
      /* Dragging across a chart selects a point, not its labels. */
      [role='img'] {
        user-select: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
