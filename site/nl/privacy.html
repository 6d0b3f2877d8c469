<!doctype html>
<html lang="nl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacybeleid · Kiekuit</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="../style.css" />
  </head>
  <body>
    <header>
      <nav>
        <b>Kiekuit</b> <a href="../en/privacy.html" lang="en">English</a>
      </nav>
      <h1>Privacybeleid</h1>
    </header>
    <main>
      <p>
        Kiekuit waarschuwt automobilisten voor snelheidscontroles. De app heeft
        geen reclame en geen analytics, en we verkopen niets over jou.
        OPERATOR_NAME beheert Kiekuit en is verantwoordelijk voor je gegevens.
        Mail je vragen naar <a href="mailto:CONTACT_EMAIL">CONTACT_EMAIL</a>.
      </p>
      <h2>Je locatie</h2>
      <p>
        De app gebruikt je exacte locatie om je te waarschuwen, ook als hij
        dicht is wanneer je waarschuwen op de achtergrond aanzet. Dat gebeurt op
        je telefoon en kan zonder account. Wij krijgen je locatie alleen in een
        melding, correctie of stem die je zelf verstuurt.
      </p>
      <h2>Wat we bewaren</h2>
      <dl>
        <div>
          <dt>Je account</dt>
          <dd>
            Je e-mailadres, weergavenaam, vertrouwensscore, een eventuele
            blokkade en je meldgeschiedenis, met de plek van je laatste melding
            of stem tot op ongeveer 1 km. Jij en onze moderators kunnen die
            zien. We bewaren ze tot je het account verwijdert.
          </dd>
        </div>
        <div>
          <dt>Meldingen</dt>
          <dd>
            Zolang een melding loopt, ziet iedereen die met je naam en tekst.
            Daarna zien alleen jij en de moderators die nog; de plek en tijden
            blijven ongeveer 3 dagen openbaar. Gesloten meldingen bewaren we,
            met je naam en tekst tot je het account verwijdert.
          </dd>
        </div>
        <div>
          <dt>Stemmen en correcties</dt>
          <dd>
            Welke controle, wanneer en wat je aangaf; bij een stem ook je
            afstand ertoe. Alleen jij en de moderators zien dat ze van jou zijn,
            tot je het account verwijdert. Een correctie verdwijnt 7 dagen nadat
            een moderator erover heeft beslist.
          </dd>
        </div>
        <div>
          <dt>Suggesties en klachten</dt>
          <dd>
            De moderators lezen en bewaren ze. Je id staat erbij tot je het
            account verwijdert. Stuur je er een zonder in te loggen, dan bewaren
            we 4 uur een met een sleutel gemaakte hash van je netwerkadres,
            tegen spam.
          </dd>
        </div>
        <div>
          <dt>Nadat je je account verwijdert</dt>
          <dd>
            Een met een sleutel gemaakte hash van je e-mailadres, alleen om een
            blokkade te handhaven zolang die duurt, een lage vertrouwensscore of
            markering 90 dagen, en je meld- en stemlimieten ongeveer een dag.
          </dd>
        </div>
      </dl>
      <h2>Waarom</h2>
      <p>
        We verwerken je account en wat je instuurt om de dienst te leveren waar
        je om vraagt (AVG artikel 6 lid 1 onder b). Vertrouwensscores, limieten,
        blokkades en het logboek van de moderators dienen ons gerechtvaardigd
        belang om misbruik tegen te gaan (artikel 6 lid 1 onder f). Bij een lage
        score wacht een melding op bevestiging; alleen een mens kan je
        blokkeren.
      </p>
      <h2>Wie er nog meer bij betrokken is</h2>
      <p>
        Google verwerkt deze gegevens voor ons via Firebase. De database staat
        in België; het inloggen loopt via de Verenigde Staten, onder de
        verwerkersvoorwaarden van Google. De logbestanden van Google bevatten
        een beperkte tijd je netwerkadres. De kaart is van Google Maps, dat ziet
        welk gebied je bekijkt; daarvoor geldt het
        <a href="https://policies.google.com/privacy?hl=nl"
          >privacybeleid van Google</a
        >.
      </p>
      <h2>Je rechten</h2>
      <p>
        In de app kun je je naam wijzigen en
        <a href="delete-account.html">je account verwijderen</a>. De toestemming
        voor je locatie trek je in bij de instellingen van je telefoon. Mail ons
        om je gegevens in te zien, te laten corrigeren, overdragen, beperken of
        wissen, of om bezwaar te maken. Je kunt ook een klacht indienen bij de
        <a href="https://autoriteitpersoonsgegevens.nl"
          >Autoriteit Persoonsgegevens</a
        >.
      </p>
    </main>
  </body>
</html>
