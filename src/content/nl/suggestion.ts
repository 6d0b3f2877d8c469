import type { suggestion as english } from '../en/suggestion';

export const suggestion: typeof english = {
  title: 'Suggesties',
  category: 'Categorie',
  categories: { idea: 'Idee', problem: 'Probleem', complaint: 'Klacht' },
  text: 'Je bericht',
  placeholder: 'Wat kan er beter?',
  complaintPlaceholder: 'Wat is er mis?',
  about: 'Over {{label}}, van {{name}}',
  rule: 'Gebruik {{min}} tot {{max}} tekens.',
  attachVersion: 'Stuur de appversie mee',
  send: 'Versturen',
  appeal: {
    open: 'Bezwaar maken',
    placeholder: 'Waarom moet de blokkade eraf?',
    rule: 'Zolang je geblokkeerd bent, kun je de moderators één bezwaar per dag sturen.',
  },
  thanks: {
    title: 'Dank je wel',
    text: 'Je bericht staat in de inbox van de moderators.',
    queued: 'Kiekuit verstuurt je bericht zodra het kan.',
  },
};
