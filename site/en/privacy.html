<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy policy · Kiekuit</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="../style.css" />
  </head>
  <body>
    <header>
      <nav>
        <b>Kiekuit</b> <a href="../nl/privacy.html" lang="nl">Nederlands</a>
      </nav>
      <h1>Privacy policy</h1>
    </header>
    <main>
      <p>
        Kiekuit warns drivers of speed checks. It has no advertising and no
        analytics, and we sell nothing about you. OPERATOR_NAME runs it and is
        responsible for your data. Write to
        <a href="mailto:CONTACT_EMAIL">CONTACT_EMAIL</a> with any question.
      </p>
      <h2>Your position</h2>
      <p>
        The app uses your precise location to warn you, also while it is closed
        if you switch on background warnings. That happens on your phone, and
        needs no account. Your position reaches us only inside a report,
        correction or vote that you send.
      </p>
      <h2>What we keep</h2>
      <dl>
        <div>
          <dt>Your account</dt>
          <dd>
            Your e-mail address, display name, trust score, any ban and your
            report history, with the place of your last report or vote to about
            1 km. You and our moderators can see them. We keep them until you
            delete the account.
          </dd>
        </div>
        <div>
          <dt>Reports</dt>
          <dd>
            While a report is live, everyone sees it with your name and text.
            When it closes, only you and the moderators can still see those; its
            place and times stay public for about 3 days. We keep closed
            reports, with your name and text until you delete the account.
          </dd>
        </div>
        <div>
          <dt>Votes and corrections</dt>
          <dd>
            Which check, when and what you said; for a vote, your distance to
            it. Only you and the moderators see that they are yours, until you
            delete the account. A correction goes 7 days after a moderator has
            answered it.
          </dd>
        </div>
        <div>
          <dt>Suggestions and complaints</dt>
          <dd>
            The moderators read and keep them. They carry your id until you
            delete the account. If you send one signed out, we keep a keyed hash
            of your network address for 4 hours to limit spam.
          </dd>
        </div>
        <div>
          <dt>After you delete your account</dt>
          <dd>
            A keyed hash of your e-mail address, only to keep a ban in force
            while it lasts, a low trust score or a flag for 90 days, and your
            report and vote limits for about a day.
          </dd>
        </div>
      </dl>
      <h2>Why</h2>
      <p>
        We process your account and what you send in order to provide the
        service that you ask for (GDPR article 6(1)(b)). Trust scores, limits,
        bans and the record of what moderators do serve our legitimate interest
        in stopping misuse (article 6(1)(f)). A low trust score makes a report
        wait for confirmation; only a person can ban you.
      </p>
      <h2>Who else is involved</h2>
      <p>
        Google processes this data for us through Firebase. The database is in
        Belgium; signing in is handled in the United States, under Google’s data
        processing terms. Google’s request logs hold your network address for a
        limited time. The map is Google Maps, which learns what area you look at
        under
        <a href="https://policies.google.com/privacy">Google’s privacy policy</a
        >.
      </p>
      <h2>Your rights</h2>
      <p>
        You can change your name and
        <a href="delete-account.html">delete your account</a> in the app, and
        withdraw the location permission in your phone’s settings. Write to us
        to see, correct, export, restrict or erase your data, or to object to
        its use. You can also complain to the
        <a href="https://autoriteitpersoonsgegevens.nl"
          >Dutch Data Protection Authority</a
        >.
      </p>
    </main>
  </body>
</html>
