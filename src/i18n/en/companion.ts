export const companion = {
  tabs: { today: 'Today', sharing: 'Sharing', account: 'Account' },
  notDownloaded: 'Your plan did not load',
  unlinked: {
    title: 'Not linked to a nutritionist',
    message: 'Ask your nutritionist for a new invite code to see your plan again.',
  },
  today: {
    activeEnergy: 'Active energy today',
    ofTarget: 'of {{target}} kcal',
    soFar: 'so far',
    setUpSharing: 'Set up watch sharing',
    checkSharing: 'Check watch sharing',
  },
  plan: {
    title: 'Your plan',
    since: 'since {{date}}',
    starts: 'starts on {{date}}',
    emptyTitle: 'No plan yet',
    emptyMessage: 'Your meals appear here as soon as {{name}} saves your plan.',
  },
  appointments: {
    title: 'Upcoming appointments',
    with: 'With {{name}}',
    emptyTitle: 'No appointment booked',
    emptyMessage: 'Contact {{name}} to book one.',
    footnote: 'Times follow this phone’s time zone. To reschedule, contact {{name}}.',
  },
  sharing: {
    stores: { HealthKit: 'Apple Health', HealthConnect: 'Health Connect' },
    titles: {
      notStarted: 'Share your activity',
      on: 'Sharing on',
      off: 'Sharing off',
      noWatchData: 'No watch data',
      unavailable: 'No health app',
      failed: 'Could not read your activity',
    },
    guidance: {
      notStarted:
        'Let {{name}} see the active energy that your watch records in {{store}} each day.',
      noWatchData:
        'Nothing from a watch in the last 14 days. Wear it, and check that its app sends active energy to {{store}}.',
      denied:
        'Alecrim has no permission to read active energy. Allow it in {{store}}, then come back.',
      deniedOrEmpty:
        'Either Alecrim has no permission to read active energy, or there is none from the last 14 days. In {{store}}, tap your picture, Apps, Alecrim and allow Active Energy. Then check that your watch is recording.',
      unavailable:
        '{{store}} is missing or out of date on this phone. Your plan and appointments work without it.',
      failed: '{{store}} did not respond. Try again in a moment.',
    },
    start: 'Start sharing',
    syncNow: 'Sync now',
    synced: 'Activity is up to date',
    openSettings: 'Open settings',
    neverSynced: 'Nothing sent yet',
    queued_one: '{{count}} day waiting to sync',
    queued_other: '{{count}} days waiting to sync',
    refused_one: '{{count}} day was not accepted. Check this phone’s date and time.',
    refused_other: '{{count}} days were not accepted. Check this phone’s date and time.',
    whatIsShared: 'What is shared',
    facts: {
      energy: {
        title: 'Daily active energy only',
        caption: 'One total a day for the last 14 days, sent when you open the app.',
      },
      privacy: {
        title: 'Nothing else is read',
        caption: 'No location, heart rate, sleep, steps or workouts.',
      },
      control: {
        title: 'Stop whenever you like',
        caption: 'Your plan and appointments stay available.',
      },
    },
    stop: {
      action: 'Stop sharing',
      title: 'Stop sharing?',
      message: 'This phone sends no more days. {{name}} keeps the ones already shared.',
    },
  },
  account: { nutritionist: 'Your nutritionist', security: 'Security' },
  leave: {
    action: 'Leave the practice',
    title: 'Leave the practice?',
    message:
      'You stop seeing your plan and sharing activity. {{name}} keeps your record, and you need a new invite to come back.',
    confirm: 'Leave',
    done: 'You left the practice',
  },
};
