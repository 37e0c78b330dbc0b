// A desktop window shows the dev controls beside an iframe of this page. The iframe gives the app
// a phone's window dimensions.
import { createRoot } from 'react-dom/client';

import { isSimulatedPhone } from './simulatedPhone';

const DESKTOP_QUERY = '(min-width: 860px) and (min-height: 500px)';

const isDesktop = !isSimulatedPhone && window.matchMedia(DESKTOP_QUERY).matches;
const Page = isDesktop
  ? (await import('./DesktopPage')).DesktopPage
  : (await import('./PhonePage')).PhonePage;

createRoot(document.getElementById('root')).render(<Page />);
