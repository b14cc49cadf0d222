import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Section } from '../../components/Section';
import { useServices } from '../../contexts/StoreContext';

export function AboutSection() {
  const { appVersion } = useServices().deviceInfo;
  return (
    <Section title="About">
      <Card>
        <AppText variant="small" color="secondaryText">
          Targets and forecasts are planning guidance, not a guarantee of finishing on time.
        </AppText>
        <AppText variant="small" color="secondaryText">
          Your data stays on this phone, with no account, ads or tracking.
        </AppText>
        <Divider />
        <AppText variant="small" weight="medium">{`Countback ${appVersion}`}</AppText>
      </Card>
    </Section>
  );
}
