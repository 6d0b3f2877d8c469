<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account · Kiekuit</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="../style.css" />
  </head>
  <body>
    <header>
      <nav>
        <b>Kiekuit</b>
        <a href="../nl/delete-account.html" lang="nl">Nederlands</a>
      </nav>
      <h1>Delete your account</h1>
    </header>
    <main>
      <h2>In the app</h2>
      <ol>
        <li>Open <b>Settings</b>, then <b>Account</b>, and sign in.</li>
        <li>Tap <b>Delete account</b>, then <b>Delete for good</b>.</li>
      </ol>
      <h2>Without the app</h2>
      <p>
        Write to <a href="mailto:CONTACT_EMAIL">CONTACT_EMAIL</a> from the
        address that you sign in with. OPERATOR_NAME will delete your account
        within a month, and tell you when it is done.
      </p>
      <h2>What happens</h2>
      <dl>
        <div>
          <dt>Deleted</dt>
          <dd>
            Your sign-in, profile, report history and votes, and your name and
            text on reports. Your votes on live checks are taken back, and your
            reports that nobody has confirmed are withdrawn. This cannot be
            undone.
          </dd>
        </div>
        <div>
          <dt>Kept</dt>
          <dd>
            The places and times of your reports, and your suggestions, no
            longer linked to you. A keyed hash of your e-mail address keeps a
            ban in force while it lasts, a low trust score or a flag for 90
            days, and your limits for about a day.
          </dd>
        </div>
      </dl>
      <p>
        Warnings keep working without an account. The
        <a href="privacy.html">privacy policy</a> has more.
      </p>
    </main>
  </body>
</html>
