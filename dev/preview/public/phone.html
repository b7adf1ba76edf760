<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Firefighter Fitness Tracker preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: #050606;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 24px);
        border: 2px solid #31373b;
        border-radius: 44px;
      }
    </style>
  </head>
  <body>
    <iframe title="Phone app" src="/"></iframe>
  </body>
</html>
