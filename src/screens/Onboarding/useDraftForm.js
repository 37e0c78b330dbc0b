import { zodResolver } from '@hookform/resolvers/zod';
import { cloneDeep } from 'lodash-es';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useOnboardingDraft } from '../../data/onboardingDraft';

/** Returns a form for one `section` of the onboarding draft, which stores every edit. */
export function useDraftForm(section, schema) {
  const [draft, updateDraft] = useOnboardingDraft();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: draft[section] });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The store freezes what it receives, and the form mutates its values.
        callback: ({ values }) => updateDraft({ [section]: cloneDeep(values) }),
      }),
    [section, subscribe, updateDraft],
  );

  return form;
}
