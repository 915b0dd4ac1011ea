export const profile = {
  openSettings: 'Settings',
  edit: 'Edit profile',
  thresholds: { male: 'Male thresholds', female: 'Female thresholds' },
  lifetime: {
    title: 'Lifetime',
    matches: 'Matches',
    distance: 'Distance',
    timePlayed: 'Time played',
    sprints: 'Sprints',
  },
  bests: {
    title: 'Personal bests',
    energyScore: 'Energy',
    topSpeedKmh: 'Top speed',
    sprintCount: 'Sprints',
    distanceM: 'Distance',
    emptyTitle: 'Every record is up for grabs',
    emptyBody: 'Play a match with your watch to set the first ones.',
  },
  ad: { label: 'Ad', description: 'Ad from {{advertiser}}: {{headline}}' },
  saved: 'Profile saved',
  recalculate: {
    title: 'Update your earlier matches?',
    body_one:
      '1 match was measured against the other thresholds. Updating it changes its sprints, high-speed runs and energy score.',
    body_other:
      '{{count}} matches were measured against the other thresholds. Updating them changes their sprints, high-speed runs and energy scores.',
    confirm: 'Update matches',
    cancel: 'Keep them as they are',
    banner_one: '1 match uses the other thresholds',
    banner_other: '{{count}} matches use the other thresholds',
    action: 'Update',
    done: 'Your matches are up to date',
    incomplete_one: '1 match couldn’t be updated. Try again once it has downloaded.',
    incomplete_other: '{{count}} matches couldn’t be updated. Try again once they have downloaded.',
  },
} as const;
