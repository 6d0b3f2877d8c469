import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Terug',
  cancel: 'Annuleren',
  close: 'Sluiten',
  clear: 'Wissen',
  clearSearch: 'Wis de zoekopdracht',
  discard: 'Weggooien',
  done: 'Klaar',
  loading: 'Laden…',
  retry: 'Opnieuw',
  save: 'Opslaan',
  signIn: 'Inloggen',
  tryAgain: 'Probeer opnieuw',
  openSystemSettings: 'Open instellingen',
  kmh: 'km/u',
  limit: 'Maximaal {{kmh}} km/u',
  tabs: {
    Drive: 'Dashboard',
    CheckList: 'Lijst',
    CheckMap: 'Kaart',
    Preferences: 'Instellingen',
  },
  type: {
    mobile: 'Mobiele controle',
    fixed: 'Flitspaal',
    section: 'Trajectcontrole',
    local: 'Lokale camera',
  },
  typeShort: {
    mobile: 'Mobiel',
    fixed: 'Vast',
    section: 'Traject',
    local: 'Lokaal',
  },
  unsaved: {
    title: 'Je invoer weggooien?',
    text: 'Die is nog niet verstuurd of opgeslagen.',
    keep: 'Verder invullen',
  },
  crash: {
    title: 'Er ging iets mis op dit scherm',
    text: 'De waarschuwingen blijven werken en je gegevens zijn bewaard.',
  },
  sync: {
    offline: 'Offline · laatst bijgewerkt {{time}}',
    unreachable: 'De server antwoordt niet · laatst bijgewerkt {{time}}',
  },
};
