import type { account as english } from '../en/account';

export const account: typeof english = {
  title: 'Account',
  checking: 'Even kijken of je bent ingelogd…',
  invite: {
    title: 'Word spotter',
    text: 'Log in om controles te melden en te bevestigen. Waarschuwingen werken ook zonder account.',
  },
  mode: { signIn: 'Ik heb een account', signUp: 'Ik ben nieuw' },
  submit: { signIn: 'Inloggen', signUp: 'Account maken' },
  email: 'E-mailadres',
  password: {
    label: 'Wachtwoord',
    missing: 'Vul je wachtwoord in.',
    rule: 'Gebruik minstens {{min}} tekens.',
    show: 'Toon wachtwoord',
    hide: 'Verberg wachtwoord',
    forgot: 'Wachtwoord vergeten',
  },
  name: {
    label: 'Weergavenaam',
    hint: 'Iedereen ziet deze naam bij je meldingen.',
    rule: 'Gebruik {{min}} tot {{max}} tekens.',
    saved: 'Naam gewijzigd',
  },
  mailed: {
    title: 'Kijk in je e-mail',
    link: 'We hebben een inloglink naar {{email}} gestuurd. Open die op deze telefoon.',
    reset:
      'Als {{email}} een account heeft, is er een link voor een nieuw wachtwoord onderweg.',
  },
  link: {
    ask: 'Mail mij een inloglink',
    busy: 'Je wordt ingelogd…',
    confirm:
      'Vul het adres in waar deze link naartoe is gestuurd om het inloggen af te ronden.',
    otherWay: 'Terug naar inloggen',
    notNeeded: 'Je bent al ingelogd',
  },
  role: { user: 'Spotter', moderator: 'Moderator' },
  stats: { trust: 'Reputatie', reports: 'Meldingen', since: 'Sinds' },
  trustHint:
    'Je reputatie stijgt als anderen je meldingen bevestigen en daalt als ze die wegstemmen.',
  lowTrust:
    'Met een reputatie onder {{least}} waarschuwen je meldingen pas als ze zijn bevestigd.',
  profileLoading: 'Je profiel wordt opgehaald…',
  profileOffline: 'Je profiel verschijnt zodra je online bent.',
  manage: 'Je account',
  signOut: {
    action: 'Uitloggen',
    title: 'Toch uitloggen?',
    unsent_one:
      '1 melding, stem of bericht is nog niet verstuurd en wacht op deze telefoon tot je weer inlogt. Een melding of stem vervalt na 3 uur.',
    unsent_other:
      '{{count}} meldingen, stemmen of berichten zijn nog niet verstuurd en wachten op deze telefoon tot je weer inlogt. Meldingen en stemmen vervallen na 3 uur.',
  },
  delete: {
    action: 'Account verwijderen',
    summary: 'Wist je inlog, profiel en geschiedenis',
    title: 'Je account verwijderen?',
    text: 'Je inlog, profiel, geschiedenis en teksten worden gewist. Je stemmen op actieve controles en je onbevestigde meldingen worden teruggedraaid. Een blokkade, recente limieten en een lage reputatie blijven een tijd aan je e-mailadres gekoppeld. Dit kun je niet ongedaan maken.',
    confirm: 'Voorgoed verwijderen',
    done: 'Je account is verwijderd',
  },
};
