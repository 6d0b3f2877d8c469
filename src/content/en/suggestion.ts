export const suggestion = {
  title: 'Suggestions',
  category: 'Category',
  categories: { idea: 'Idea', problem: 'Problem', complaint: 'Complaint' },
  text: 'Your message',
  placeholder: 'What can we do better?',
  complaintPlaceholder: 'What is wrong?',
  about: 'About {{label}}, by {{name}}',
  rule: 'Use {{min}} to {{max}} characters.',
  attachVersion: 'Attach the app version',
  send: 'Send',
  appeal: {
    open: 'Appeal',
    placeholder: 'Why should the ban be lifted?',
    rule: 'While you are banned, you can send the moderators one appeal a day.',
  },
  thanks: {
    title: 'Thank you',
    text: 'Your message is in the moderators’ inbox.',
    queued: 'Kiekuit sends your message as soon as it can.',
  },
};
