<!doctype html>
<!-- Production redirects straight to leadout://. This page also serves the browser preview. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Return to Leadout</title>
  </head>
  <body
    style="
      font:
        18px system-ui,
        sans-serif;
      padding: 32px;
    "
  >
    <a id="link">Return to Leadout</a>
    <script>
      const link = document.getElementById('link');
      link.href = `leadout://connections${location.search}`;
      if (window.parent === window) {
        link.click();
      } else {
        window.parent.postMessage(location.search.slice(1), '*');
      }
    </script>
  </body>
</html>
