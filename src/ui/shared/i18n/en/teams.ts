export const teams = {
  signIn: {
    title: 'Sign in to use teams',
    body: 'Plan sessions, see who’s coming and get a scoreboard every time you play together.',
    expired: 'You were signed out. Your matches are still on this phone.',
  },
} as const;
