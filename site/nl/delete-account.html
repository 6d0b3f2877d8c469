<!doctype html>
<html lang="nl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Je account verwijderen · Kiekuit</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="../style.css" />
  </head>
  <body>
    <header>
      <nav>
        <b>Kiekuit</b> <a href="../en/delete-account.html" lang="en">English</a>
      </nav>
      <h1>Je account verwijderen</h1>
    </header>
    <main>
      <h2>In de app</h2>
      <ol>
        <li>Open <b>Instellingen</b>, dan <b>Account</b>, en log in.</li>
        <li>
          Tik op <b>Account verwijderen</b> en dan op
          <b>Voorgoed verwijderen</b>.
        </li>
      </ol>
      <h2>Zonder de app</h2>
      <p>
        Mail naar <a href="mailto:CONTACT_EMAIL">CONTACT_EMAIL</a> vanaf het
        adres waarmee je inlogt. OPERATOR_NAME verwijdert je account binnen een
        maand en laat het je weten.
      </p>
      <h2>Wat er gebeurt</h2>
      <dl>
        <div>
          <dt>Gewist</dt>
          <dd>
            Je inlog, profiel, meldgeschiedenis en stemmen, en je naam en tekst
            bij meldingen. Je stemmen op lopende controles vervallen, net als je
            meldingen die niemand heeft bevestigd. Dit kun je niet ongedaan
            maken.
          </dd>
        </div>
        <div>
          <dt>Bewaard</dt>
          <dd>
            De plekken en tijden van je meldingen, en je suggesties, zonder
            koppeling met jou. Een met een sleutel gemaakte hash van je
            e-mailadres handhaaft een blokkade zolang die duurt, een lage
            vertrouwensscore of markering 90 dagen, en je limieten ongeveer een
            dag.
          </dd>
        </div>
      </dl>
      <p>
        De waarschuwingen werken ook zonder account. Lees meer in het
        <a href="privacy.html">privacybeleid</a>.
      </p>
    </main>
  </body>
</html>
