import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useAppDispatch, useAppSelector } from '@data/hooks';
import {
  draftSaved,
  draftsDiscarded,
  selectLocalState,
  type Draft,
  type DraftKind,
} from '@data/teams/teamsSlice';
import { useGateways } from '@ui/shared/gateways';

import { useAction } from './useAction';

interface DraftFormOptions<Values> {
  kind: DraftKind;
  key: string;
  schema: z.ZodType<Values, Values>;
  emptyValues: Values;
  /** `id` is the same for every attempt, also after a restart, so a retry creates nothing twice. */
  onSubmit(id: string, values: Values): Promise<void>;
}

interface DraftForm<Values extends Draft['values']> {
  form: UseFormReturn<Values>;
  hasDraft: boolean;
  isBusy: boolean;
  error?: string;
  submit(): void;
  discardDraft(): void;
}

/** A form that creates a record. Its input is kept as a draft until the server has accepted it. */
export function useDraftForm<Values extends Draft['values']>({
  kind,
  key,
  schema,
  emptyValues,
  onSubmit,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const { device } = useGateways();
  const dispatch = useAppDispatch();
  const action = useAction();
  const draft: Draft | undefined = useAppSelector(
    state => selectLocalState(state).drafts[kind][key],
  );
  const [id] = useState(() => draft?.id ?? device.createUuid());
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: (draft?.values ?? emptyValues) as DefaultValues<Values>,
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The store freezes what it receives, and the form goes on mutating its own object.
        callback: ({ values }) =>
          dispatch(draftSaved({ kind, key, draft: { id, values: { ...values } } as Draft })),
      }),
    [dispatch, id, key, kind, subscribe],
  );

  const discardDraft = (): void => void dispatch(draftsDiscarded([id]));
  const submit = form.handleSubmit(values =>
    action.run(async () => {
      await onSubmit(id, values);
      discardDraft();
    }),
  );

  return {
    form,
    hasDraft: draft !== undefined,
    isBusy: action.isBusy,
    error: action.error,
    submit: () => void submit(),
    discardDraft,
  };
}
