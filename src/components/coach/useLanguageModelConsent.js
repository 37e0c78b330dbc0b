import { useResultToast } from '..';
import { useGetCoachStatusQuery } from '../../data/coach';
import { usePersistedState } from '../../data/persistedState';
import { useRider, useUpdateRiderMutation } from '../../data/rider';

export function useLanguageModelConsent() {
  const reportResult = useResultToast();
  const { languageModelConsent } = useRider();
  const { data: status } = useGetCoachStatusQuery();
  const [updateRider, { isLoading }] = useUpdateRiderMutation();
  const [hasAnswered, setHasAnswered] = usePersistedState('coach.hasAnsweredConsent', false);

  const setConsent = async isGranted => {
    const { error } = await reportResult(updateRider({ languageModelConsent: isGranted }));
    if (!error) {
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
