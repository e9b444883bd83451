<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hereabouts</title>
    <style>
      html {
        height: 100%;
        display: flex;
        align-items: center;
        justify-content: center;
        background: #3f3f46;
      }
      /* The transform makes the body the containing block of fixed elements, such as sheets. */
      body {
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: clip;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      @media (min-width: 600px) {
        body {
          width: 390px;
          max-height: 844px;
          border-radius: 28px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
