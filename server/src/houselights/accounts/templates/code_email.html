<!doctype html>
<html lang="en-GB">
  <body style="margin: 0; padding: 32px 20px; font: 17px/1.45 system-ui, sans-serif">
    <div style="max-width: 440px; margin: 0 auto">
      <h1 style="font-size: 28px">Your Houselights code</h1>
      <p style="font: 600 28px ui-monospace, monospace; letter-spacing: 4px">{{ code }}</p>
      <p>Type it in, or tap the button on your phone to sign in.</p>
      <p style="margin: 32px 0">
        <a href="{{ link }}" style="padding: 14px 24px; border-radius: 16px; background: #0063c2; color: #ffffff; font-weight: 600; text-decoration: none">Sign in to Houselights</a>
      </p>
      <p style="font-size: 15px">
        It works once, for {{ lifetime_minutes }} minutes. Don't give it to anyone. If you didn't ask for it, you can ignore this e-mail.
      </p>
    </div>
  </body>
</html>
