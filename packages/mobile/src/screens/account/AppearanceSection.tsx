// Chooses the light or dark theme for this device.
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import ScreenSection from '../../components/layout/ScreenSection';
import { PillGroup, type Option } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectThemePreference,
  themeChosen,
} from '../../store/preferencesSlice';
import type { ThemePreference } from '../../theme/themes';

const THEMES: Option<ThemePreference>[] = [
  { value: 'system', label: 'Automatic', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export default function AppearanceSection() {
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectThemePreference);
  return (
    <ScreenSection title="Appearance">
      <PillGroup
        label="Theme"
        options={THEMES}
        value={preference}
        onChange={theme => dispatch(themeChosen(theme))}
      />
    </ScreenSection>
  );
}
