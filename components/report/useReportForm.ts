import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { getChangedFields } from '@/domain/merge';
import type { ReportValues } from '@/domain/report';
import { useFormatter } from '@/hooks/useFormatter';
import { useDevice } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import type { DraftSession } from '@/services/reports/draftSession';
import type { ReportInput } from '@/services/reports/reportDrafts';

import { createInitialInput, reportSchema } from './reportSchema';

export type ReportForm = UseFormReturn<ReportInput, unknown, ReportValues>;

/** A form that starts from the session's draft and keeps that draft up to date. */
export function useReportForm(session: DraftSession): ReportForm {
  const { appState } = useDevice();
  const formatter = useFormatter();
  const [initialInput] = useState(() => createInitialInput(session.subject, formatter));
  const form = useZodForm(reportSchema, { ...initialInput, ...session.state.getState().changes });
  const { subscribe } = form;

  useEffect(() => {
    const unsubscribeFromForm = subscribe({
      formState: { values: true },
      callback: ({ values }) => session.setChanges(getChangedFields(initialInput, values)),
    });
    const unsubscribeFromAppState = appState.subscribe(() => session.flush());
    return () => {
      unsubscribeFromForm();
      unsubscribeFromAppState();
      session.flush();
    };
  }, [appState, initialInput, session, subscribe]);

  return form;
}
