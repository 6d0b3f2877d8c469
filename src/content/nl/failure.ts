import type { failure as english } from '../en/failure';

export const failure: typeof english = {
  refusal: {
    signInRequired: 'Log eerst in',
    accountDeleted: 'Dit account is verwijderd',
    banned: 'Dit account is geblokkeerd',
    notModerator: 'Alleen moderators kunnen dit doen',
    ownReport: 'Je kunt niet op je eigen melding stemmen',
    notOwnReport: 'Alleen de melder kan een melding aanpassen',
    cannotBanModerator: 'Een moderator kan niet worden geblokkeerd',
    reportLimit: 'Meldlimiet bereikt',
    voteLimit: 'Stemlimiet bereikt',
    suggestionLimit: 'Limiet voor suggesties bereikt',
    cameraGoneLimit: 'Daglimiet voor camera’s bereikt',
    appealLimit: 'Je kunt één bezwaar per dag sturen',
    discarded: 'Dit is weggegooid',
    withdrawnTooLate:
      'Je melding was aangekomen en de 10 minuten om haar in te trekken zijn voorbij',
    tooFar: 'Te ver van deze controle',
    tooOld: 'Dit is meer dan 3 uur oud',
    checkClosed: 'Deze controle is niet meer actief',
    alreadyHandled: 'Een andere moderator heeft dit al afgehandeld',
    votedGone: 'Deze controle is intussen als weg gemeld',
    textChanged: 'De tekst is gewijzigd. Lees hem opnieuw',
    outsideCountry: 'Deze plek ligt buiten Nederland',
    invalidInput: 'Ongeldige invoer',
    alreadyVoted: 'Je hebt deze stem al uitgebracht',
    notFound: 'Dit bestaat niet meer',
  },
  bannedUntil: 'Je bent geblokkeerd tot {{until}}. Reden: {{reason}}',
  bannedForGood: 'Je bent voorgoed geblokkeerd. Reden: {{reason}}',
  unreachable:
    'Kiekuit is niet bereikbaar. Controleer je verbinding en probeer het opnieuw.',
  signIn: {
    wrongCredentials: 'Dit e-mailadres en wachtwoord horen niet bij elkaar.',
    emailTaken: 'Er is al een account met dit e-mailadres. Log daarmee in.',
    invalidEmail: 'Vul een e-mailadres in, zoals naam@example.com.',
    otherEmail: 'Deze link is naar een ander e-mailadres gestuurd.',
    weakPassword: 'Kies een sterker wachtwoord.',
    spentLink: 'Deze link is verlopen of al gebruikt. Vraag een nieuwe aan.',
    tooManyTries:
      'Te veel pogingen. Wacht een paar minuten en probeer het opnieuw.',
    disabled: 'Dit account is uitgeschakeld.',
    refused: 'Inloggen kan nu niet. Probeer het later opnieuw.',
  },
};
