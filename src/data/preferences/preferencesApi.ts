import { createCommandFn, localApi } from '../localApi';
import { saveProfile, updateSettings } from './preferences';
import type { ProfileFields, Settings } from './preferencesSlice';

export const preferencesApi = localApi.injectEndpoints({
  endpoints: build => ({
    saveProfile: build.mutation<null, ProfileFields>({ queryFn: createCommandFn(saveProfile) }),
    updateSettings: build.mutation<null, Partial<Settings>>({
      queryFn: createCommandFn(updateSettings),
    }),
  }),
});

export const { useSaveProfileMutation, useUpdateSettingsMutation } = preferencesApi;
