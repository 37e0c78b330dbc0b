<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$platform_name stand-in</title>
    <style>
      body {
        font:
          16px/1.5 system-ui,
          sans-serif;
        color: #13151b;
        margin: 0;
        background: #f4f5f8;
      }
      form {
        display: grid;
        gap: 16px;
        max-width: 380px;
        margin: 32px auto;
        padding: 20px;
      }
      h1,
      p {
        margin: 0;
      }
      h1 {
        font-size: 26px;
        line-height: 1.2;
      }
      p {
        color: #5b6272;
      }
      input[type='text'],
      button {
        box-sizing: border-box;
        width: 100%;
        padding: 14px;
        font: inherit;
        border: 1px solid #858c9b;
        border-radius: 12px;
      }
      button[value='allow'] {
        color: white;
        background: #13151b;
      }
    </style>
  </head>
  <body>
    <form method="post">
      <p>Local stand-in for $platform_name</p>
      <h1>Connect Leadout to your $platform_name account?</h1>
      <label>Account <input type="text" name="username" value="$username" required /></label>
      $permission_inputs
      <label
        ><input type="checkbox" name="has_history" checked /> Give a new account past rides</label
      >
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Deny</button>
    </form>
  </body>
</html>
