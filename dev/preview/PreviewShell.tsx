import { useState, type SyntheticEvent } from 'react';
import { useStore } from 'zustand';

import { previewStore, updatePreviewSettings } from '@/dev/fakes/previewStore';

import type { PreviewSettings } from './previewSettings';

const PHONE_SIZES = {
  Small: { width: 360, height: 640 },
  Regular: { width: 390, height: 844 },
  Large: { width: 430, height: 932 },
};

const PERMISSION_OPTIONS = {
  Allowed: 'granted',
  'Not asked': 'undetermined',
  Denied: 'blocked',
} as const;

interface SwitchProps<Value> {
  label: string;
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

function Switch<Value>({ label, options, value, onChange }: SwitchProps<Value>) {
  return (
    <fieldset className="shell-switch">
      <legend>{label}</legend>
      {Object.entries(options).map(([optionLabel, optionValue]) => (
        <button
          key={optionLabel}
          aria-pressed={optionValue === value}
          onClick={() => onChange(optionValue)}
        >
          {optionLabel}
        </button>
      ))}
    </fieldset>
  );
}

function SettingSwitch<Name extends keyof PreviewSettings>(props: {
  name: Name;
  label: string;
  options: Record<string, PreviewSettings[Name]>;
}) {
  const value = useStore(previewStore, (settings) => settings[props.name]);
  return (
    <Switch
      label={props.label}
      options={props.options}
      value={value}
      onChange={(newValue) => updatePreviewSettings({ [props.name]: newValue })}
    />
  );
}

/** Copies the app's route to the address bar, so that a reload returns to the same screen. */
function mirrorRoute({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
  const frame = currentTarget.contentWindow;
  frame?.navigation.addEventListener('currententrychange', () =>
    history.replaceState(null, '', frame.location.href),
  );
}

export function PreviewShell({ appUrl }: { appUrl: string }) {
  const [size, setSize] = useState(PHONE_SIZES.Regular);
  return (
    <main className="shell">
      <div className="shell-phone">
        <iframe title="Trenchline" src={appUrl} style={size} onLoad={mirrorRoute} />
      </div>
      <aside>
        <h1>Trenchline preview</h1>
        <p>The phone app, with its hardware simulated. Test logins are in dev/accounts.json.</p>
        <SettingSwitch
          name="network"
          label="Network"
          options={{ 'Wi-Fi': 'wifi', Mobile: 'cellular', None: 'none' }}
        />
        <SettingSwitch
          name="locationPermission"
          label="Location permission"
          options={PERMISSION_OPTIONS}
        />
        <SettingSwitch
          name="accuracyM"
          label="GPS"
          options={{ '±4 m': 4, '±80 m': 80, 'No fix': null }}
        />
        <SettingSwitch
          name="cameraPermission"
          label="Camera permission"
          options={PERMISSION_OPTIONS}
        />
        <SettingSwitch
          name="hasDepthSensor"
          label="Depth sensor"
          options={{ Supported: true, Unsupported: false }}
        />
        <SettingSwitch
          name="depthFault"
          label="Depth fault"
          options={{
            None: 'none',
            Lost: 'trackingLost',
            Jump: 'poseJump',
            Start: 'startFailure',
            Install: 'installRequired',
          }}
        />
        <SettingSwitch name="isDiskFull" label="Storage" options={{ Free: false, Full: true }} />
        <Switch label="Phone size" options={PHONE_SIZES} value={size} onChange={setSize} />
      </aside>
    </main>
  );
}
