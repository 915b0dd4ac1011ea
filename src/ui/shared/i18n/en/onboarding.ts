export const onboarding = {
  step: 'Step {{step}} of {{stepCount}}',
  profile: {
    title: 'Who’s playing?',
    body: 'Your watch records the match. Mezzala shows how hard you worked.',
    picture: 'A heatmap on a football pitch',
  },
  permissions: {
    title: 'Two things to allow',
    body: 'Your data stays on this phone unless you sign in. Teammates never see your route.',
    allow: 'Allow access',
    skip: 'Not now',
    openSettings: 'Open Settings',
    location: {
      title: 'Location',
      purpose: 'For distance, speed, sprints and your heatmap.',
      denied: 'Not allowed. Matches will show only heart rate and time played.',
    },
    health: {
      title: 'Health',
      purpose: 'For heart rate and calories.',
      denied: 'Not allowed. Heart rate and calories will be empty.',
    },
    granted: 'Allowed',
    requested: 'Saved. You can change it in the Health app.',
    onWatch: 'Your watch will ask before your first match.',
  },
  watch: {
    screenTitle: 'Your watch',
    finish: 'Let’s play',
    later: 'Set it up later',
    checkAgain: 'Check again',
    stillMissing: 'Mezzala isn’t on your watch yet.',
    installed: { title: 'Your watch is ready', body: 'Here’s how to record your first match.' },
    notInstalled: {
      title: 'Put Mezzala on your watch',
      body: 'The watch does the recording, so your phone can stay in your bag.',
    },
    notPaired: {
      title: 'No watch found',
      body: 'Pair your watch with this phone, then install Mezzala on it.',
    },
    recordSteps: {
      first: 'Open Mezzala on your watch and tap Start.',
      second: 'Play. Tap Pause at half-time.',
      third: 'Tap End. Your report appears here.',
    },
    watchos: {
      first: 'Open the Watch app on this iPhone.',
      second: 'Scroll down to Available Apps.',
      third: 'Tap Install next to Mezzala.',
    },
    wearos: {
      first: 'Open the Play Store on your watch.',
      second: 'Search for Mezzala and tap Install.',
      third: 'Open it once and allow what it asks for.',
    },
    phoneGpsTitle: 'Watch older than Series 8, SE 2 or Ultra?',
    phoneGpsBody: 'It borrows your iPhone’s GPS. Turn the phone’s Bluetooth off while you play.',
    otherWatchTitle: 'Garmin, Polar or Fitbit?',
    otherWatchBody: 'Import its FIT, GPX or TCX files from the Matches tab.',
  },
} as const;
