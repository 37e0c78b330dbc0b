import { useRiderSettings } from '../../components/account/useRiderSettings';

/** Reads and saves whether the rider's plan lives in another app. */
export function useExternalPlan() {
  const [rider, saveSettings] = useRiderSettings();

  return [rider.externalPlan, externalPlan => saveSettings({ externalPlan })];
}
