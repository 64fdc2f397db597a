// Form controls that are bound to one device setting each.
import type { ReactElement } from 'react';
import { type DeviceSettings, useDeviceSettings } from '../browser/deviceState';

type ModeName = 'pageMode' | 'aiMode';

interface SettingCheckboxProps {
  name: Exclude<keyof DeviceSettings, ModeName>;
  label: string;
}

export function SettingCheckbox({ name, label }: SettingCheckboxProps): ReactElement {
  const isChecked = useDeviceSettings((settings) => settings[name]);
  return (
    <label className="dev-checkbox">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => useDeviceSettings.setState({ [name]: !isChecked })}
      />
      {label}
    </label>
  );
}

interface SettingSelectProps<Name extends ModeName> {
  name: Name;
  label: string;
  optionLabels: Record<DeviceSettings[Name], string>;
}

export function SettingSelect<Name extends ModeName>({
  name,
  label,
  optionLabels,
}: SettingSelectProps<Name>): ReactElement {
  const selectedValue = useDeviceSettings((settings) => settings[name]);
  return (
    <label className="dev-field">
      {label}
      <select
        value={selectedValue}
        onChange={(event) => useDeviceSettings.setState({ [name]: event.target.value })}
      >
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
