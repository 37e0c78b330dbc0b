import { LegalDocument } from '../components/billing/LegalDocument';

export function PrivacyScreen() {
  return <LegalDocument name="privacy" />;
}
