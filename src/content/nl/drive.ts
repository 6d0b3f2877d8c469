import type { drive as english } from '../en/drive';

export const drive: typeof english = {
  speed: 'Snelheid {{kmh}} km/u',
  speedUnknown: 'Snelheid onbekend',
  tooFast: '{{kmh}} te hard',
  road: {
    current: 'Je rijdt op de {{road}}',
    signsFirst: 'Deze limiet komt van de kaart. De borden gaan altijd voor.',
  },
  status: {
    on: 'Waarschuwingen aan',
    whileOpen: 'Waarschuwt zolang de app open is',
    searching: 'Wacht op gps…',
    loading: 'Controles ophalen…',
    parked: 'Geparkeerd · hervat als je rijdt',
    paused: 'Gepauzeerd',
    muted: 'Geluid uit voor deze rit',
    abroad: 'Uit in het buitenland',
    off: 'Je wordt niet gewaarschuwd',
  },
  switches: {
    pause: 'Pauzeren',
    resume: 'Hervatten',
    mute: 'Geluid uit',
    unmute: 'Geluid aan',
  },
  next: {
    clear: 'Geen controles in zicht',
    clearText:
      'Rechtdoor {{km}}\u00a0km niets bekend, lokale camera’s daargelaten.',
    nearby: 'Controle in de buurt',
    nearbyText: 'Misschien op een andere weg.',
    unconfirmed: 'Onbevestigde melding in de buurt',
    unconfirmedText: 'Die waarschuwt pas na bevestiging.',
    typesOff: 'Niet alles staat aan',
    typesOffText: 'Geen waarschuwing voor: {{types}}.',
    oldData: 'Er kunnen controles ontbreken',
    oldDataText: 'De lijst is al een tijd niet bijgewerkt.',
    noCameras: 'Geen camera’s bekend',
    noCamerasText: 'Voorlopig hoor je alleen mobiele controles.',
    unknown: 'Volgende controle',
    unknownText: 'Verschijnt hier onderweg.',
  },
  warning: {
    label: 'Waarschuwing',
    otherTraffic: 'Voor ander verkeer',
    then: 'Daarna: {{type}}',
    estimate: 'Geen gps · afstand geschat',
    hide: 'Verberg deze waarschuwing',
  },
  section: {
    average: 'Trajectgemiddelde',
    averageShort: 'Gemiddeld',
    left: 'nog {{distance}}',
    ended: 'Einde traject · je gemiddelde',
    withinLimit: 'Binnen de limiet',
  },
  stillThere: {
    title: 'Staat hij er nog?',
    text: 'Je bent net een mobiele controle gepasseerd.',
    yes: 'Ja',
    gone: 'Weg',
    skip: 'Sla deze vraag over',
  },
  stats: {
    mobileEverywhere: 'Mobiele controles',
    mobileIn_one: 'Mobiel in {{province}}',
    mobileIn_other: 'Mobiel in {{count}} provincies',
    warnsAt: 'Seintje op',
    automatic: 'Auto',
    updated: 'Bijgewerkt',
  },
  background: {
    title: 'Waarschuwen op de achtergrond',
    onText: 'Ook met het scherm uit. Kost meer batterij.',
    offText: 'Uit: de app moet open blijven.',
    waitingText: 'Zet locatie daarvoor op ‘Altijd’.',
  },
  problems: {
    noPermission: {
      title: 'Geen toegang tot je locatie',
      text: 'Zonder locatie kan Kiekuit je niet waarschuwen. Geef toegang in de instellingen van je telefoon.',
    },
    locationOff: {
      title: 'Locatie staat uit',
      text: 'Zet Locatie aan in de instellingen van je telefoon om gewaarschuwd te worden.',
    },
    approximate: {
      title: 'Je locatie is niet exact',
      text: 'Zet exacte locatie aan voor Kiekuit om gewaarschuwd te worden.',
    },
    abroad: {
      title: 'Buiten Nederland',
      text: 'Kiekuit kent hier geen controles, en in sommige landen is waarschuwen verboden. Terug in Nederland gaat het vanzelf weer aan.',
    },
    noGps: {
      title: 'Geen gps-signaal',
      text: 'Zodra er weer gps is, word je weer gewaarschuwd. Geef je telefoon vrij zicht op de lucht.',
    },
    allTypesOff: {
      title: 'Alle waarschuwingen staan uit',
      text: 'Kies minstens één soort controle waarvoor je gewaarschuwd wilt worden.',
    },
    noChecks: {
      title: 'Nog geen controles op deze telefoon',
      text: 'Maak één keer verbinding met internet. Daarna word je ook offline gewaarschuwd.',
    },
    serviceStopped: {
      title: 'Waarschuwen op de achtergrond is gestopt',
      text: 'Kiekuit waarschuwt nu alleen als de app open is. Gebeurt dit vaker, zet dan batterijbesparing uit voor Kiekuit.',
    },
    needsAlways: {
      title: 'De app moet open blijven',
      text: 'Zet locatie op ‘Altijd’ om ook met het scherm uit gewaarschuwd te worden.',
    },
    oldData: {
      title: 'Verouderd · laatst bijgewerkt {{time}}',
      text: 'Nieuwere mobiele controles ontbreken. Controleer je internetverbinding.',
    },
    notificationsBlocked: {
      title: 'Notificaties zijn geblokkeerd',
      text: 'Je hoort de waarschuwingen wel, maar ziet ze alleen in deze app.',
    },
    noVoice: {
      title: 'Deze telefoon heeft geen Nederlandse stem',
      text: 'Tot je die installeert, hoor je tonen in plaats van spraak.',
    },
    paused: {
      title: 'Waarschuwingen staan op pauze',
      text: 'De pauze stopt zodra je Kiekuit opnieuw opent.',
    },
    closed: {
      text: 'Kiekuit is afgesloten, of je telefoon is herstart. Open de app voor je gaat rijden.',
    },
    killed: {
      text: 'Kiekuit is tijdens je rit afgesloten. Open de app om weer gewaarschuwd te worden.',
    },
    appHidden: {
      text: 'Kiekuit waarschuwt alleen als de app open is. Open de app weer, of zet waarschuwen op de achtergrond aan.',
    },
  },
  mend: {
    allow: 'Sta toe',
    notifications: 'Notificaties toestaan',
    chooseTypes: 'Kies waarschuwingen',
    restart: 'Opnieuw starten',
    installVoice: 'Stem installeren',
  },
  stopped: 'Je wordt niet meer gewaarschuwd',
  channels: {
    warnings: 'Waarschuwingen',
    questions: 'Meldingen en ‘Staat hij er nog?’',
    status: 'Problemen met waarschuwingen',
    background: 'Waarschuwen op de achtergrond',
  },
  service: {
    title: 'Kiekuit kijkt met je mee',
    body: 'Je wordt gewaarschuwd voor controles, ook met het scherm uit.',
    next: '{{type}} over {{distance}}',
    average: 'Trajectgemiddelde {{kmh}} km/u',
    left: 'Nog {{distance}}.',
    muted: 'Geluid uit.',
    stop: 'Stop',
  },
  speech: {
    inMetres: '{{type}} over {{metres}} meter',
    inMetres_estimate: '{{type}} over ongeveer {{metres}} meter',
    inKilometre_estimate: '{{type}} over ongeveer 1 kilometer',
    inKilometre: '{{type}} over 1 kilometer',
    limit: 'Maximaal {{kmh}}.',
    or: 'of',
    tooFast: 'Te hard.',
    slowDown: 'Rem af.',
    averageTooFast: 'Gemiddeld te hard.',
    abroad: 'Buiten Nederland. Waarschuwingen uit.',
    home: 'Waarschuwingen weer aan.',
    sectionEnd: 'Einde trajectcontrole. Gemiddeld {{kmh}}.',
    sectionOver:
      'Einde trajectcontrole. Gemiddeld {{kmh}}, waar je {{limit}} mag.',
    kept: 'Plek bewaard. Log in zodra je stilstaat.',
    reported: 'Controle gemeld. Bedankt.',
  },
};
