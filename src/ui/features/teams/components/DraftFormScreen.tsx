import type { ReactElement, ReactNode } from 'react';

import { Screen, ScreenHeader } from '@ui/shared/components';

import { DiscardDraftButton } from './DiscardDraftButton';
import { FormFooter } from './FormFooter';

interface DraftFormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** The result of `useDraftForm`. */
  model: {
    hasDraft: boolean;
    isBusy: boolean;
    error?: string;
    submit(): void;
    discardDraft(): void;
  };
  children: ReactNode;
}

/** The frame of a form that keeps a draft. Going back asks nothing, since nothing is lost. */
export function DraftFormScreen({
  title,
  subtitle,
  submitLabel,
  model,
  children,
}: DraftFormScreenProps): ReactElement {
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={model.hasDraft && <DiscardDraftButton onDiscard={model.discardDraft} />}
        />
      }
      footer={
        <FormFooter
          hasDraft
          label={submitLabel}
          isBusy={model.isBusy}
          error={model.error}
          onSubmit={model.submit}
        />
      }
    >
      {children}
    </Screen>
  );
}
