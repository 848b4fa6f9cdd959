// Chooses the light or dark theme for this device.
import { t } from '@vanward/shared';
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

const themeOptions = (): Option<ThemePreference>[] => [
  { value: 'system', label: t('Automatic'), icon: SunMoon },
  { value: 'light', label: t('Light', { context: 'theme' }), icon: Sun },
  { value: 'dark', label: t('Dark', { context: 'theme' }), icon: Moon },
];

export default function AppearanceSection() {
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectThemePreference);
  return (
    <ScreenSection title={t('Appearance')}>
      <PillGroup
        label={t('Theme')}
        options={themeOptions()}
        value={preference}
        onChange={theme => dispatch(themeChosen(theme))}
      />
    </ScreenSection>
  );
}
