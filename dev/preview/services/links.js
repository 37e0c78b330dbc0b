// An iframe over the app stands in for the phone's browser. The development server's return page
// posts the query of the link back, because a browser cannot open leadout:// here.
const BROWSER_STYLE = 'position:fixed;inset:0;z-index:1;display:grid;grid-template-rows:auto 1fr';
const CLOSE_BUTTON_STYLE =
  'padding:56px 20px 12px;border:0;font:600 16px system-ui;text-align:left';

const returnEvents = new EventTarget();

function openBrowser(url) {
  const browser = Object.assign(document.createElement('div'), { style: BROWSER_STYLE });
  const closeButton = Object.assign(document.createElement('button'), {
    textContent: '‹ Back to Leadout',
    style: CLOSE_BUTTON_STYLE,
    onclick: closeBrowser,
  });
  const page = Object.assign(document.createElement('iframe'), {
    title: 'Browser',
    src: url,
    style: 'width:100%;height:100%;border:0;background:white',
  });

  function closeBrowser() {
    window.removeEventListener('message', handleMessage);
    browser.remove();
  }

  function handleMessage(event) {
    if (event.source === page.contentWindow) {
      closeBrowser();
      returnEvents.dispatchEvent(new CustomEvent('return', { detail: event.data }));
    }
  }

  window.addEventListener('message', handleMessage);
  browser.append(closeButton, page);
  document.body.append(browser);
}

export const links = {
  async openUrl(url) {
    if (!url.startsWith('http')) {
      throw new Error(`The preview has no app for the scheme of ${url}`);
    }
    openBrowser(url);
  },

  shareUrl: url => navigator.clipboard.writeText(url),

  onAuthorizationReturn(onReturn) {
    const handleReturn = event => onReturn(event.detail);
    returnEvents.addEventListener('return', handleReturn);
    return () => returnEvents.removeEventListener('return', handleReturn);
  },
};
