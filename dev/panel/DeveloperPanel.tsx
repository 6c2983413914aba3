import { useEffect, useRef, useState } from 'react';

import { getDeviceTime, updateDeviceState } from '../device/deviceState';
import logoUrl from '../favicon.svg';
import { AccountSection } from './AccountSection';
import { AddressSection } from './AddressSection';
import { AlertSection, ExternalActionSection } from './AlertSection';
import { ClientPageSection } from './ClientPageSection';
import { ClockSection } from './ClockSection';
import { MessageSection } from './MessageSection';
import { PanelContext, type Panel } from './panelContext';
import { PhoneSection } from './PhoneSection';
import { useDeviceState } from './useDeviceState';
import { useServerState } from './useServerState';

const MAX_CLOCK_DRIFT_MS = 5000;

export const DeveloperPanel = () => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const device = useDeviceState();
  const { api, server, reloadServerState } = useServerState(device.token);
  const [error, setError] = useState<string | null>(null);
  const resumeApp = () =>
    frameRef.current?.contentWindow?.device?.simulateResume();

  // The phone follows the server's clock, which a restart of the server resets.
  useEffect(() => {
    if (
      server &&
      Math.abs(Date.now() + server.clockOffsetMs - getDeviceTime()) >
        MAX_CLOCK_DRIFT_MS
    ) {
      updateDeviceState({ clockOffsetMs: server.clockOffsetMs });
      resumeApp();
    }
  }, [server]);

  const panel: Panel = {
    api,
    device,
    server,
    resumeApp,
    restartApp: () => frameRef.current?.contentWindow?.location.reload(),
    runAction: async action => {
      setError(null);
      try {
        await action();
        await reloadServerState();
      } catch (actionError) {
        setError(String(actionError));
      }
    },
  };

  return (
    <PanelContext value={panel}>
      <div className="workbench">
        <aside aria-label="Controls" className="controls">
          <header>
            <img src={logoUrl} alt="" width={36} height={36} />
            <h1>
              Vanward <small>Developer panel</small>
            </h1>
          </header>
          {!server && (
            <p role="status" className="notice">
              Waiting for the API. The first run imports the map, and the
              terminal shows its progress.
            </p>
          )}
          {error && (
            <p role="alert" className="notice error">
              {error}
            </p>
          )}
          <AccountSection />
          <ClockSection />
          <PhoneSection />
          <AddressSection />
        </aside>

        <main className="phone">
          <iframe ref={frameRef} title="Vanward" src="/" />
        </main>

        <aside aria-label="Activity" className="activity">
          <ClientPageSection />
          <AlertSection />
          <MessageSection />
          <ExternalActionSection />
        </aside>
      </div>
    </PanelContext>
  );
};
