import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING, useColors } from '../../theme';
import { AppText, Card } from '../shared';
import { CodeSample } from './CodeSample';
import { PanelTitle } from './PanelTitle';
import { StepButton } from './StepButton';
import { StepFooter } from './StepFooter';
import { StepMenu } from './StepMenu';

/** Longer text scrolls, so that the editor keeps most of a small screen. */
const MAX_TEXT_HEIGHT_FRACTION = 0.24;

export interface PanelControls {
  isCollapsed: boolean;
  onToggle: () => void;
  onPrevious?: () => void;
}

interface TutorialPanelProps extends PanelControls {
  title: string;
  /** For example "3 of 11". */
  position?: string;
  text: string;
  code?: string;
  isDone: boolean;
  mainAction?: { label: string; onPress: () => void };
  onSkip?: () => void;
}

/** While the keyboard is open, the panel shrinks to the code to type, or else to its title. */
export function TutorialPanel(props: TutorialPanelProps) {
  const { title, position, text, code, isDone, isCollapsed, mainAction } = props;
  const { onToggle, onPrevious, onSkip } = props;
  const color = isDone ? 'success' : 'accent';
  const borderColor = useColors()[color];
  const maxHeight = useWindowDimensions().height * MAX_TEXT_HEIGHT_FRACTION;
  const isTyping = useKeyboardHeight() > 0;
  const isExpanded = !isCollapsed && !isTyping;
  // A small phone omits the footer, except while its button leads to another screen.
  const isCompact = useIsShortWindow() && isExpanded && (isDone || !mainAction);
  const hasFooter = isExpanded && !isCompact;
  const mainButton = mainAction && <StepButton {...mainAction} color={color} />;

  if (isTyping && !isCollapsed && code !== undefined) {
    return (
      <View style={styles.container}>
        <Card style={{ borderColor }}>
          <CodeSample code={code} isDone={isDone} />
        </Card>
      </View>
    );
  }
  return (
    <View role="region" aria-label="Tutorial" style={styles.container}>
      <Card style={[styles.card, { borderColor }]}>
        <View style={styles.header}>
          <PanelTitle
            title={title}
            position={position}
            showsPosition={!isCompact}
            isDone={isDone}
            isExpanded={isExpanded}
            onPress={isTyping ? Keyboard.dismiss : onToggle}
          />
          {!hasFooter && isDone && mainButton}
          {isCompact && !isDone && (
            <StepMenu title={title} position={position} onPrevious={onPrevious} onSkip={onSkip} />
          )}
        </View>
        {isExpanded && (
          <ScrollView
            key={title}
            style={[{ maxHeight }, isCompact && styles.compactText]}
            contentContainerStyle={styles.text}
          >
            <AppText variant="caption">{text}</AppText>
            {code !== undefined && <CodeSample code={code} />}
          </ScrollView>
        )}
        {hasFooter && (
          <StepFooter onPrevious={onPrevious} onSkip={onSkip}>
            {mainButton}
          </StepFooter>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.sm,
  },
  card: { paddingHorizontal: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { gap: SPACING.xs },
  compactText: { marginBottom: SPACING.sm },
});
