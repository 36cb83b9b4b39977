import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import {
  MAX_CONTENT_WIDTH,
  MIN_TARGET_SIZE,
  SCREEN_PADDING,
  SPACING,
  useColors,
} from '../../theme';
import { AppText, Card, TextButton } from '../shared';
import { CodeSample } from './CodeSample';
import { PanelTitle } from './PanelTitle';
import { StepButton } from './StepButton';

/** Longer text scrolls, so that the editor keeps most of a small screen. */
const MAX_TEXT_HEIGHT_FRACTION = 0.18;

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
        <View style={styles.line}>
          <PanelTitle
            title={title}
            position={position}
            isDone={isDone}
            isExpanded={isExpanded}
            onPress={isTyping ? Keyboard.dismiss : onToggle}
          />
          {!isExpanded && isDone && mainButton}
        </View>
        {isExpanded && (
          <>
            <ScrollView key={title} style={{ maxHeight }} contentContainerStyle={styles.text}>
              <AppText variant="caption">{text}</AppText>
              {code !== undefined && <CodeSample code={code} />}
            </ScrollView>
            <View style={styles.line}>
              {onPrevious && (
                <TextButton
                  text="Previous"
                  label="Previous step"
                  color="textSecondary"
                  onPress={onPrevious}
                />
              )}
              {onSkip && (
                <TextButton text="Skip" label="Skip step" color="textSecondary" onPress={onSkip} />
              )}
              {mainButton}
            </View>
          </>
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
  line: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { gap: SPACING.xs },
});
