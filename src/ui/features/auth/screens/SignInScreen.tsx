import type { ReactElement } from 'react';

import { BackupStep } from '../components/BackupStep';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { ProfileStep } from '../components/ProfileStep';
import { useSignInModel } from '../hooks/useSignInModel';

export function SignInScreen(): ReactElement {
  const model = useSignInModel();
  switch (model.step) {
    case 'email':
      return <EmailStep {...model} />;
    case 'code':
      // A new code starts with an empty field and a new countdown.
      return <CodeStep key={model.sentAtMs} {...model} />;
    case 'profile':
      return <ProfileStep {...model} />;
    case 'backup':
      return <BackupStep />;
  }
}
