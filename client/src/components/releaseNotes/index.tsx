import { StyleSheet, View } from 'react-native';

import releases from '../../../generated/releaseNotes.json';
import { usePlatform } from '../../platform/PlatformContext';
import { formatAppVersion, formatDevice } from '../../text/deviceText';
import { SPACING } from '../../theme';
import { Logo } from '../app/Logo';
import { AppText, Card, FormScrollView } from '../shared';
import { ReleaseSection } from './ReleaseSection';

export function ReleaseNotes() {
  const details = usePlatform().getDeviceDetails();
  return (
    <FormScrollView>
      <Card style={styles.appCard}>
        <Logo size={56} />
        <View style={styles.details}>
          <AppText variant="heading">Spritefold</AppText>
          <AppText variant="caption" color="textSecondary" selectable>
            {`Version ${formatAppVersion(details)}\n${formatDevice(details)}`}
          </AppText>
        </View>
      </Card>
      {releases.map(({ version, sections }) => (
        <View key={version} style={styles.release}>
          <AppText variant="title" role="heading">{`New in ${version}`}</AppText>
          {sections.map((section) => (
            <ReleaseSection key={section.title} {...section} />
          ))}
        </View>
      ))}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  appCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  details: { flex: 1 },
  release: { gap: SPACING.lg },
});
