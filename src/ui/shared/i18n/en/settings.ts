export const settings = {
  title: 'Settings',
  dataSection: 'Your data',
  defaultVisibility: {
    title: 'Who sees new matches',
    note: 'You can change any match on its own page.',
  },
  watch: {
    title: 'Your watch',
    installed: 'Ready',
    notInstalled: 'App not installed',
    notPaired: 'Not paired',
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  archive: { title: 'Export or restore', subtitle: 'All your matches in one file' },
  erase: {
    title: 'Erase device data',
    confirmTitle: 'Erase everything on this phone?',
    body: 'Your profile, settings and matches are removed from this phone. This can’t be undone.',
    bodySignedIn:
      'You’ll be signed out, and your profile, settings and matches are removed from this phone. Your backup and teams stay in your account.',
    loss_one: '1 match exists only on this phone',
    loss_other: '{{count}} matches exist only on this phone',
    unsent: 'Some changes haven’t reached your backup',
    unsentAdvice: 'They’ll be lost, including any deletion or change to “Only me”.',
    lossAdvice: 'Export your matches first if you want to keep them.',
    confirm: 'Erase everything',
  },
  about: {
    title: 'About',
    name: 'Mezzala',
    version: 'Version {{appVersion}} ({{buildNumber}})',
    tagline: 'Football tracking with only a watch.',
    route: {
      title: 'Your route is yours',
      body: 'Teammates only ever see the figures of matches you share. Your route stays on your devices and, if you sign in, in your private backup.',
    },
    account: {
      title: 'No account needed',
      body: 'Recording and reports work offline. Signing in adds backup and teams.',
    },
    ads: {
      title: 'Nothing feeds advertising',
      body: 'An ad request carries no health, workout, location or profile data.',
    },
    accuracy: {
      title: 'A guide, not a lab',
      body: 'Figures come from a wrist GPS, which doesn’t work under a roof. They aren’t medical advice.',
    },
    relay: {
      title: 'From watch to phone',
      body: 'When Bluetooth is out of range, Wear OS may pass a match to your phone through Google’s servers.',
    },
    credits:
      'Set in Barlow by Jeremy Tribby (SIL Open Font License). Icons by Pictogrammers (Apache License 2.0).',
  },
} as const;
