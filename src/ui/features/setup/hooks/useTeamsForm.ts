import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  teamsFormSchema,
  type TeamsFormResult,
  type TeamsFormValues,
} from '@domain/match/setup/setupForm';

import { usePhotoCleanup } from './usePhotoCleanup';

export type TeamsForm = UseFormReturn<TeamsFormValues, unknown, TeamsFormResult>;

export function useTeamsForm(defaultValues: TeamsFormValues): TeamsForm {
  usePhotoCleanup();
  return useForm({ resolver: zodResolver(teamsFormSchema), defaultValues });
}
