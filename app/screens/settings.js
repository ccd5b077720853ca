import Screen from 'components/common/screen';
import ScrollContent from 'components/common/scroll-content';
import AboutSection from 'components/settings/about-section';
import DownloadsSection from 'components/settings/downloads-section';
import LocationSection from 'components/settings/location-section';
import PrivacySection from 'components/settings/privacy-section';
import UnitsSection from 'components/settings/units-section';
import { useTheme } from 'hooks/useTheme';

export default function SettingsScreen() {
  const { spacing } = useTheme();

  return (
    <Screen>
      <ScrollContent contentContainerStyle={{ gap: spacing.xl }}>
        <UnitsSection />
        <DownloadsSection />
        <LocationSection />
        <AboutSection />
        <PrivacySection />
      </ScrollContent>
    </Screen>
  );
}
