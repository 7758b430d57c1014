import { useState, type ReactElement } from 'react';

import { loadDeviceState } from '../deviceState';
import { NEIGHBOURHOODS } from '../neighbourhoods';
import type { DeviceState, PreviewHandle } from '../PreviewHandle';
import { SelectRow } from './SelectRow';

const PERMISSIONS = {
  Granted: 'granted',
  'Not asked yet': 'prompt',
  Denied: 'denied',
  Blocked: 'blocked',
} as const;

export function DeviceControls({
  getHandle,
}: {
  getHandle: () => PreviewHandle | undefined;
}): ReactElement {
  const [link, setLink] = useState('');

  function renderSetting<Key extends keyof DeviceState>(
    label: string,
    key: Key,
    options: Record<string, DeviceState[Key]>,
  ): ReactElement {
    return (
      <SelectRow
        label={label}
        options={options}
        initialValue={loadDeviceState()[key]}
        onChange={value => getHandle()?.updateDevice({ [key]: value })}
      />
    );
  }

  return (
    <>
      <section>
        <h2>Phone</h2>
        {renderSetting('Position', 'position', NEIGHBOURHOODS)}
        {renderSetting('GPS', 'isGpsEnabled', { On: true, Off: false })}
        {renderSetting('Network', 'isConnected', { Connected: true, Disconnected: false })}
        <form className="actions" action={() => getHandle()?.openDeepLink(link)}>
          <input
            className="control"
            aria-label="Referral link"
            placeholder="Referral link"
            required
            value={link}
            onChange={event => setLink(event.target.value)}
          />
          <button className="control">Open</button>
        </form>
      </section>
      <section>
        <h2>Permissions</h2>
        {renderSetting('Location', 'locationPermission', {
          ...PERMISSIONS,
          Approximate: 'approximate',
        })}
        {renderSetting('Camera', 'cameraPermission', PERMISSIONS)}
        {renderSetting('Notifications', 'notificationPermission', PERMISSIONS)}
      </section>
    </>
  );
}
