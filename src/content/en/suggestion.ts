export const suggestion = {
  title: 'Suggestions',
  category: 'Category',
  categories: { idea: 'Idea', problem: 'Problem', complaint: 'Complaint' },
  text: 'Your message',
  placeholder: 'What can we do better?',
  rule: 'Use {{min}} to {{max}} characters.',
  attachVersion: 'Attach the app version',
  send: 'Send',
  thanks: {
    title: 'Thank you',
    text: 'Your message is in the moderators’ inbox.',
  },
};
