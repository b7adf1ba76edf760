<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Firefighter Fitness Tracker preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // A window wider than a phone in landscape shows the app in a phone-sized frame.
      if (window.innerWidth > 960) location.replace('/phone.html');
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
