import type { about as english } from '../en/about';

export const about: typeof english = {
  title: 'Over Kiekuit',
  version: 'Versie {{version}}',
  tagline:
    'Snelheidscontroles in Nederland, gespot door bestuurders. Zonder reclame.',
  disclaimer: 'Disclaimer',
  privacy: {
    title: 'Wat je telefoon verlaat',
    points: {
      position: {
        title: 'Je locatie',
        text: 'Kiekuit krijgt die alleen bij een melding, correctie of stem die je zelf verstuurt. Waarschuwingen worden op deze telefoon berekend.',
      },
      reports: {
        title: 'Je meldingen',
        text: 'Iedereen ziet ze met je weergavenaam. Na afloop van de controle zien alleen jij en de moderators je naam en tekst.',
      },
      account: {
        title: 'Je account',
        text: 'Je e-mailadres, geschiedenis en suggesties staan in Google Firebase. Moderators kunnen ze zien, andere bestuurders niet.',
      },
      map: {
        title: 'De kaart',
        text: 'Die komt van Google Maps, dus Google ziet welk gebied je bekijkt.',
      },
    },
  },
  policy: {
    title: 'Privacybeleid',
    text: 'Opent in je browser',
    failed: 'Geen browser kon het openen',
  },
  credits: {
    title: 'Bronnen',
    points: {
      cameras: {
        title: 'Wegen, camera’s en landsgrens',
        text: '© OpenStreetMap-bijdragers, onder de Open Database License (openstreetmap.org/copyright).',
      },
      towns: { title: 'Plaatsen', text: 'GeoNames (geonames.org), CC BY 4.0.' },
      provinces: {
        title: 'Provincies',
        text: 'Natural Earth, publiek domein.',
      },
    },
  },
  contact: {
    title: 'Neem contact op',
    text: 'Berichten gaan rechtstreeks naar de moderators',
  },
};
