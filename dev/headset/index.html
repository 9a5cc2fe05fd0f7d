<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Mendway on an emulated headset</title>
    <style>
      #controls {
        position: fixed;
        inset: auto 0 0;
        z-index: 1000;
        padding: 6px;
        background: var(--text);
        color: var(--surface);
        font-size: 14px;
        text-align: center;
        opacity: 0.85;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <p id="controls">
      Emulated headset. Mouse: move the fingertip, and rest it to select · H:
      other hand · Space: pinch · Arrow keys: turn the head · Esc: leave
    </p>
    <script type="module" src="./main.js"></script>
  </body>
</html>
