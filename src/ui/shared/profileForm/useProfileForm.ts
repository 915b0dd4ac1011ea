import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { profileFormSchema, type ProfileForm } from '@domain/text';

export function useProfileForm(profile: ProfileForm | null): UseFormReturn<ProfileForm> {
  return useForm<ProfileForm>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: profile?.displayName ?? '', gender: profile?.gender },
  });
}
