import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { DevControls } from '../controls/DevControls';
import { SIMULATED_PHONE_NAME } from './simulatedPhone';

const PORTRAIT_SIZE = { width: 390, height: 844 };
const LANDSCAPE_SIZE = { width: 844, height: 390 };

// The space that preview.css gives to the margins, the bezel and the controls.
const RESERVED_SIZE = { width: 580, height: 72 };

export function DesktopPage() {
  const windowSize = useWindowDimensions();
  const frameRef = useRef(null);
  const [devApp, setDevApp] = useState(null);
  const [isLandscape, setIsLandscape] = useState(false);

  useEffect(() => {
    frameRef.current.addEventListener('appstart', event => setDevApp(event.detail));
  }, []);

  const { width, height } = isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  const scale = Math.min(
    1,
    (windowSize.width - RESERVED_SIZE.width) / width,
    (windowSize.height - RESERVED_SIZE.height) / height,
  );
  // A fractional pixel would show the frame's white background as a line.
  const scaledSize = { width: Math.floor(width * scale), height: Math.floor(height * scale) };

  function restartApp() {
    setDevApp(null);
    frameRef.current.contentWindow.location.replace('/');
  }

  return (
    <main className="desktop">
      <div className="phone" style={scaledSize}>
        <iframe
          ref={frameRef}
          name={SIMULATED_PHONE_NAME}
          title="Leadout"
          src={`${window.location.pathname}${window.location.search}${window.location.hash}`}
          style={{ width, height, scale }}
        />
      </div>
      <aside aria-label="Dev controls">
        <h1>
          Leadout <span>dev controls</span>
        </h1>
        {devApp && (
          <DevControls
            devApp={devApp}
            onRestart={restartApp}
            onRotate={() => setIsLandscape(!isLandscape)}
          />
        )}
      </aside>
    </main>
  );
}
