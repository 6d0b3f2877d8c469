import type { welcome as english } from '../en/welcome';

export const welcome: typeof english = {
  step: 'Stap {{step}} van {{steps}}',
  continue: 'Ga door',
  notNow: 'Niet nu',
  disclaimer: {
    title: 'Welkom bij Kiekuit',
    text: 'Waarschuwt voor snelheidscontroles in Nederland, zonder reclame.',
    accept: 'Akkoord',
    law: 'Houd je aan de wet en neem je telefoon nooit in de hand als je rijdt.',
    liability:
      'Kiekuit is niet aansprakelijk voor verouderde informatie of voor je verkeersovertredingen.',
    misuse:
      'Misbruik van de app of de servers kan leiden tot een blokkade en juridische stappen.',
    abroad:
      'In Duitsland zijn flitsapps verboden. Over de grens waarschuwt Kiekuit niet.',
  },
  location: {
    title: 'Weet wat er komt',
    text: 'Kiekuit heeft je exacte locatie nodig terwijl je de app gebruikt.',
    allow: 'Locatie toestaan',
    use: 'Zo zie je je snelheid en word je voor elke controle gewaarschuwd.',
    privacy: 'Je positie verlaat je telefoon alleen als je meldt of stemt.',
    notifications:
      'Daarna vraagt je telefoon om notificaties toe te staan. Die tonen elke waarschuwing.',
  },
  background: {
    title: 'Ook met het scherm uit',
    text: 'Optioneel: zet locatie op ‘Altijd’.',
    allow: 'Altijd toestaan',
    disclosure:
      'Kiekuit verzamelt locatiegegevens om je voor controles te waarschuwen, ook als de app gesloten of niet in gebruik is. Die gegevens blijven op je telefoon.',
    battery:
      'Op de achtergrond kan de batterij snel leeglopen. Gebruik een lader op lange ritten.',
    parked:
      'Sta je 10 minuten stil, dan bespaart Kiekuit stroom tot je weer rijdt.',
  },
};
