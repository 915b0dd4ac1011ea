// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { auth } from './en/auth';
import { common } from './en/common';
import { errors } from './en/errors';
import { matches } from './en/matches';
import { onboarding } from './en/onboarding';
import { profile } from './en/profile';
import { rankings } from './en/rankings';
import { settings } from './en/settings';
import { teams } from './en/teams';
import { transfer } from './en/transfer';

const en = {
  auth,
  common,
  errors,
  matches,
  onboarding,
  profile,
  rankings,
  settings,
  teams,
  transfer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export { i18next };
