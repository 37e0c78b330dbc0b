import { useToast } from '..';
import { useGetCoachStatusQuery } from '../../data/coach';
import { usePersistedState } from '../../data/persistedState';
import { useRider, useUpdateRiderMutation } from '../../data/rider';

export function useLanguageModelConsent() {
  const showToast = useToast();
  const { languageModelConsent } = useRider();
  const { data: status } = useGetCoachStatusQuery();
  const [updateRider, { isLoading }] = useUpdateRiderMutation();
  const [hasAnswered, setHasAnswered] = usePersistedState('coach.hasAnsweredConsent', false);

  const setConsent = async isGranted => {
    const { error } = await updateRider({ languageModelConsent: isGranted });
    if (error) {
      showToast({ tone: 'error', message: error.message });
    } else {
      setHasAnswered(true);
    }
  };

  return {
    isAvailable: status?.isLanguageModelAvailable ?? false,
    isAnswered: hasAnswered || languageModelConsent,
    isGranted: languageModelConsent,
    isSaving: isLoading,
    setConsent,
  };
}
