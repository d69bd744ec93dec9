import { SettingRow } from '../../components/ui/SettingRow.js';
import { Toggle } from '../../components/ui/Toggle.js';
import { changeSettings } from '../../context/settings/settingsActions.js';
import { useAppDispatch, useSettings } from '../../context/store/storeHooks.js';

/**
 * A setting that is on or off.
 * @param {object} props
 * @param {keyof import('../../core/settings.js').Preferences} props.field
 * @param {string} props.label
 * @param {string} props.hint
 * @param {boolean} [props.isOn] Where that is not simply the stored value.
 */
export function SettingSwitch({ field, label, hint, isOn }) {
  const dispatch = useAppDispatch();
  const settings = useSettings();
  return (
    <SettingRow label={label} hint={hint}>
      <Toggle
        label={label}
        isOn={isOn ?? Boolean(settings[field])}
        onChange={(value) => dispatch(changeSettings({ [field]: value }))}
      />
    </SettingRow>
  );
}
