import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { PlayProblem } from '../../services/play/loadPlaySession';
import { CORNER_RADIUS, createThemedStyles, getFloatingShadow, SPACING } from '../../theme';
import { AppText, Button, IconCircle } from '../shared';
import { ProblemCodeLine } from './ProblemCodeLine';
import { ProblemPager } from './ProblemPager';
import { ProblemSite } from './ProblemSite';
import { usePlayNavigation } from './usePlayNavigation';

const CARD_PADDING = 20;

const LOCATION_BUTTON_LABELS = {
  action: 'Go to the action',
  script: 'Go to the script',
  roomStartCode: 'Go to the code',
  event: 'Go to the event',
  resource: 'Go to the picture',
  settings: 'Go to the settings',
};

interface ProblemOverlayProps {
  title: string;
  /** At least one. */
  problems: readonly PlayProblem[];
}

export function ProblemOverlay({ title, problems }: ProblemOverlayProps) {
  const styles = useStyles();
  const { exitGame, exitToLocation } = usePlayNavigation();
  const [index, setIndex] = useState(0);
  const problem = problems[index];
  const { location, line } = problem;

  return (
    <SafeAreaView style={styles.scrim}>
      <View role="alertdialog" aria-modal aria-label={title} style={styles.card}>
        <ScrollView
          persistentScrollbar
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <View style={styles.header}>
            <IconCircle icon="alert-outline" color="error" />
            <View style={styles.headerText}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              <AppText>{problem.message}</AppText>
            </View>
          </View>
          <ProblemSite problem={problem} />
          <ProblemCodeLine problem={problem} />
        </ScrollView>
        <View style={styles.footer}>
          {problems.length > 1 && (
            <ProblemPager index={index} count={problems.length} onChange={setIndex} />
          )}
          <View style={styles.buttons}>
            <Button label="Exit" variant={location ? 'secondary' : 'primary'} onPress={exitGame} />
            {location && (
              <Button
                label={LOCATION_BUTTON_LABELS[location.kind]}
                onPress={() => exitToLocation(location, line)}
                style={styles.locationButton}
              />
            )}
          </View>
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 580,
    gap: SPACING.md,
    paddingVertical: CARD_PADDING,
    borderRadius: CORNER_RADIUS + 4,
    backgroundColor: colors.surface,
    boxShadow: getFloatingShadow(colors.shadow),
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: CARD_PADDING },
  header: { flexDirection: 'row', gap: SPACING.md },
  headerText: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
  },
  buttons: {
    flexGrow: 1,
    // With `flexShrink` instead, Yoga would squeeze the buttons beside the pager and never wrap.
    maxWidth: '100%',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  locationButton: { flexShrink: 1 },
}));
