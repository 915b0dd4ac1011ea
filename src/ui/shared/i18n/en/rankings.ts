export const rankings = {
  signIn: {
    title: 'Sign in to see rankings',
    body: 'See how you compare with your teammates, and your team with every other.',
  },
} as const;
