import { Linking, Share } from 'react-native';

const RETURN_LINK_PREFIX = 'leadout://connections?';

export function createLinks() {
  let listener = null;
  // The return link can start the app, or open the screen that listens, so it waits for a listener.
  let pendingQuery = null;

  function deliverPendingQuery() {
    if (listener && pendingQuery) {
      listener(pendingQuery);
      pendingQuery = null;
    }
  }

  function receiveUrl(url) {
    if (url?.startsWith(RETURN_LINK_PREFIX)) {
      pendingQuery = url.slice(RETURN_LINK_PREFIX.length);
      deliverPendingQuery();
    }
  }

  Linking.getInitialURL().then(receiveUrl);
  Linking.addEventListener('url', event => receiveUrl(event.url));

  return {
    openUrl: url => Linking.openURL(url),
    shareUrl: url => Share.share({ message: url }),

    /** Calls `onReturn` once with the query string of each link back from a consent page. */
    onAuthorizationReturn(onReturn) {
      listener = onReturn;
      deliverPendingQuery();
      return () => {
        listener = listener === onReturn ? null : listener;
      };
    },
  };
}
