export const report = {
  open: 'Report',
  here: 'Report here',
  reported: 'Reported',
  sendsIn: 'Sending in {{seconds}} s',
  undo: 'Undo',
  undone: 'Report undone',
  tooLateToUndo: 'Too late to undo',
  details: 'Details',
  kept: {
    answer: {
      title: 'Place kept',
      text: 'Sign in to send it, once you have stopped.',
    },
    ask: {
      title: 'Sign in to send your report',
      text: 'The place stays on this phone for 3 hours.',
    },
  },
  title: 'Report a check',
  blocked: 'You cannot report now',
  submit: 'Submit',
  signInToSubmit: 'Sign in to submit',
  tooLong: 'Use at most {{max}} characters.',
  pin: {
    adjust: 'Tap the map, or hold and drag the pin.',
    place: 'No position yet. Zoom in and tap where the check is.',
    missing: 'Tap the map to place the pin first.',
  },
  road: {
    label: 'Road number',
    example: 'A2 or N201',
    rule: 'Use A, N or S and up to three digits, such as A2 or N201.',
    recent: 'Recent roads',
  },
  side: {
    label: 'Which side?',
    mine: 'My side',
    other: 'Other side',
    both: 'Both',
  },
  direction: {
    label: 'Direction',
    example: 'The town on the signposts',
    towns: 'Towns ahead',
  },
  hectometre: {
    label: 'Hectometre post (optional)',
    example: 'Such as 45.3',
    rule: 'Enter a number from 0 to 999.9.',
  },
  province: {
    label: 'Province',
    change: '{{province}}: change province',
    rule: 'A province is required.',
  },
  note: {
    label: 'Note (optional)',
    example: 'Grey van behind the viaduct',
    hint: 'Everyone can read this, with your name.',
  },
  amend: {
    open: 'Add details',
    edit: 'Edit details',
    title: 'Report details',
    saved: 'Details saved',
  },
  withdraw: {
    open: 'Withdraw',
    title: 'Withdraw your report?',
    text: 'Other drivers will no longer be warned of it. Your trust stays as it is.',
    confirm: 'Withdraw report',
  },
  obstacle: {
    signInSlow: 'Checking your sign-in…',
    mocked: 'Mock location detected',
    rooted: 'This phone appears to be rooted or jailbroken',
    noPosition: 'Your position is not known',
    queueFull: 'Too much is waiting to be sent',
  },
  advice: {
    signInSlow: 'You can report and vote once your sign-in has been checked.',
    signInRequired: 'Reporting and voting need an account.',
    mocked:
      'Turn off the mock location to report or vote. You can still view checks.',
    rooted:
      'Rooted or jailbroken phones cannot report or vote. You can still view checks.',
    noPosition: 'Turn on location, or wait for a GPS signal, to vote.',
    queueFull: 'Go online, or discard some of it in Account.',
    reportLimit: 'You can send 5 reports an hour. Try again later.',
    voteLimit: 'You can cast 30 votes an hour. Try again later.',
    tooFar: 'Confirm and Gone work within 5 km.',
    tooOld: 'It reached the server too late to be of use.',
    ownReport:
      'Others confirm your report. You can withdraw it within 10 minutes.',
    outsideCountry: 'Kiekuit covers Dutch roads only.',
  },
  contribution: {
    report: 'Report',
    confirm: 'Confirm vote',
    gone: 'Gone vote',
    withdrawal: 'Withdrawal',
  },
  accepted: {
    report: 'Report added',
    confirm: 'Check confirmed',
    gone: 'Gone vote counted',
    withdrawal: 'Report withdrawn',
    thanks: 'Thank you for keeping watch.',
  },
  news: {
    sending: { title: '{{contribution}} pending', text: 'Sending it now.' },
    pending: {
      title: '{{contribution}} pending',
      text: 'It will be sent when you are back online.',
    },
    unsaved: {
      title: '{{contribution}} not saved on this phone',
      text: 'Its storage may be full. Keep Kiekuit open until it has been sent.',
    },
    failed: {
      title: '{{contribution}} could not be sent',
      text: 'You can retry it in Account.',
    },
    merged: {
      title: 'Report merged',
      text: 'This check had been reported already, so yours was added to it.',
    },
    unconfirmed: {
      title: 'Report added as unconfirmed',
      text: 'It warns drivers once two others confirm it.',
    },
    refused: '{{contribution}} not accepted',
  },
  state: {
    pending: 'Pending',
    unsaved: 'Not saved',
    failed: 'Failed',
    refused: 'Refused',
  },
  hint: '{{count}} {{state}}. Open Account',
  retrying: 'No answer yet. Attempt {{next}} of {{max}} follows.',
  gaveUp: 'The server did not answer after {{max}} attempts.',
  dismiss: 'Dismiss',
  own: {
    title: 'Your reports',
    merged: 'Merged',
    more: 'Show older reports',
    empty: {
      title: 'No reports yet',
      text: 'See a speed check? Tap Report on the Dashboard.',
    },
    offline:
      'You are offline. Your sent reports load when you are back online.',
    failed: 'Your reports could not be loaded.',
  },
  status: {
    active: 'Active',
    pending: 'Unconfirmed',
    expired: 'Expired',
    withdrawn: 'Withdrawn',
    removed: 'Removed',
  },
};
