import type { suggestion as english } from '../en/suggestion';

export const suggestion: typeof english = {
  title: 'Suggesties',
  category: 'Categorie',
  categories: { idea: 'Idee', problem: 'Probleem', complaint: 'Klacht' },
  text: 'Je bericht',
  placeholder: 'Wat kan er beter?',
  rule: 'Gebruik {{min}} tot {{max}} tekens.',
  attachVersion: 'Stuur de appversie mee',
  send: 'Versturen',
  thanks: {
    title: 'Dank je wel',
    text: 'Je bericht staat in de inbox van de moderators.',
  },
};
