import { LegalDocument } from '../components/billing/LegalDocument';

export function TermsScreen() {
  return <LegalDocument name="terms" />;
}
