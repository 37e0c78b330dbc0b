import { App } from '../../src/App';
import { selectIsRestored } from '../../src/data/session/sessionState';
import { createDevApp } from '../createDevApp';
import { setFontScale } from './fontScale';
import { browserServices } from './services';

function waitUntilRestored(store) {
  return new Promise(resolve => {
    const checkState = () => selectIsRestored(store.getState()) && resolve(unsubscribe());
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** Signs in with the token of an address that ends in `#token=...`. */
async function signInFromAddress({ signIn, store }) {
  const token = new URLSearchParams(window.location.hash.slice(1)).get('token');
  if (token) {
    window.history.replaceState(null, '', window.location.pathname + window.location.search);
    await waitUntilRestored(store);
    await signIn(token);
  }
}

const devApp = await createDevApp(browserServices);
await signInFromAddress(devApp);

// For the browser tests, and for the dev controls in the parent window.
window.devApp = devApp;
window.setFontScale = setFontScale;
window.frameElement?.dispatchEvent(new CustomEvent('appstart', { detail: devApp }));

export function PhonePage() {
  return <App services={devApp.services} store={devApp.store} />;
}
