export const drive = {
  speed: 'Speed {{kmh}} km/h',
  speedUnknown: 'Speed unknown',
  tooFast: '{{kmh}} too fast',
  status: {
    on: 'Warnings on',
    whileOpen: 'Warnings on while the app is open',
    searching: 'Waiting for GPS…',
    loading: 'Fetching checks…',
    parked: 'Parked · resumes when you drive',
    paused: 'Paused',
    muted: 'Muted for this drive',
    off: 'Warnings are not working',
  },
  switches: {
    pause: 'Pause',
    resume: 'Resume',
    mute: 'Mute',
    unmute: 'Unmute',
  },
  next: {
    clear: 'No checks ahead',
    clearText: 'None known in the next {{km}}\u00a0km.',
    unknown: 'Next check',
    unknownText: 'Appears here as you drive.',
  },
  warning: {
    label: 'Warning',
    otherTraffic: 'For other traffic',
    then: 'Then: {{type}}',
    hide: 'Hide this warning',
  },
  section: {
    average: 'Section average',
    averageShort: 'Average',
    left: '{{distance}} left',
    ended: 'Section ended · your average',
    withinLimit: 'Within the limit',
  },
  stillThere: {
    title: 'Still there?',
    text: 'You just passed a mobile check.',
    yes: 'Yes',
    gone: 'Gone',
  },
  stats: {
    mobileEverywhere: 'Mobile checks',
    mobileIn_one: 'Mobile in {{province}}',
    mobileIn_other: 'Mobile in {{count}} provinces',
    warnsAt: 'Warns at',
    automatic: 'Auto',
    updated: 'Updated',
  },
  background: {
    title: 'Background warnings',
    onText: 'Also with the screen off. Uses more battery.',
    offText: 'Off: warnings need the app open.',
    waitingText: 'Needs location set to “Always”.',
  },
  problems: {
    noPermission: {
      title: 'Location is not allowed',
      text: 'Kiekuit cannot warn you without it. Allow location in your phone’s settings.',
    },
    locationOff: {
      title: 'Location is switched off',
      text: 'Switch Location on in your phone’s settings to get warnings.',
    },
    approximate: {
      title: 'Location is only approximate',
      text: 'Switch on precise location for Kiekuit to get warnings.',
    },
    noGps: {
      title: 'No GPS signal',
      text: 'Warnings resume as soon as there is GPS again. Give your phone a view of the sky.',
    },
    allTypesOff: {
      title: 'All warnings are switched off',
      text: 'Choose at least one type of check to be warned of.',
    },
    noChecks: {
      title: 'No checks on this phone yet',
      text: 'Connect to the internet once. After that, warnings also work offline.',
    },
    serviceStopped: {
      title: 'Background warnings have stopped',
      text: 'Kiekuit now warns only while it is open. If this keeps happening, turn off battery saving for Kiekuit.',
    },
    needsAlways: {
      title: 'Warnings need the app open',
      text: 'Set location to “Always” to be warned with the screen off.',
    },
    oldData: {
      title: 'Old data · last updated {{time}}',
      text: 'Newer mobile checks are missing. Check your internet connection.',
    },
    notificationsBlocked: {
      title: 'Notifications are blocked',
      text: 'You still hear warnings, but see them only in this app.',
    },
    noVoice: {
      title: 'This phone has no English voice',
      text: 'You hear tones in place of speech until you install it.',
    },
    paused: {
      title: 'Warnings are paused',
      text: 'The pause ends when you next open Kiekuit.',
    },
    closed: {
      text: 'Kiekuit was closed, or your phone restarted. Open it before you drive.',
    },
    killed: {
      text: 'Kiekuit was closed during your drive. Open it to be warned again.',
    },
    appHidden: {
      text: 'Kiekuit warns only while it is open. Open it again, or switch on Background warnings.',
    },
  },
  mend: {
    allow: 'Allow',
    notifications: 'Allow notifications',
    chooseTypes: 'Choose warnings',
    restart: 'Restart',
    installVoice: 'Install voice',
  },
  stopped: 'Warnings have stopped',
  channels: {
    warnings: 'Warnings',
    questions: 'Reports and “Still there?”',
    status: 'Problems with warnings',
    background: 'Background warnings',
  },
  service: {
    title: 'Kiekuit is looking out',
    body: 'You are warned of checks, also with the screen off.',
    next: '{{type}} in {{distance}}',
    average: 'Section average {{kmh}} km/h',
    left: '{{distance}} left.',
    muted: 'Muted.',
    stop: 'Stop',
  },
  speech: {
    inMetres: '{{type}} in {{metres}} metres',
    inKilometre: '{{type}} in 1 kilometre',
    limit: 'Limit {{kmh}}.',
    or: 'or',
    sectionEnd: 'End of section control. Average {{kmh}}.',
    sectionOver:
      'End of section control. Average {{kmh}}, over the limit of {{limit}}.',
    kept: 'Place kept. Sign in once you have stopped.',
    reported: 'Check reported. Thank you.',
  },
};
