import type { Action, SummarySegment } from '@spritefold/core';
import { View } from 'react-native';

import { BORDER_WIDTH, type ColorName, createThemedStyles, SWATCHES } from '../../theme';
import { ResourcePicture } from '../resources';
import { AppText, Badge, Icon } from '../shared';
import { CodeExcerpt } from './CodeExcerpt';
import { useActionSummary } from './useActionSummary';
import { ValueChip } from './ValueChip';

const MAX_COMMENT_LINE_COUNT = 4;

interface ActionSentenceProps {
  action: Action;
  /** The colour of the values. */
  color: ColorName;
  textColor?: ColorName;
}

/** An action in words, such as Move [right] at speed [4]. */
export function ActionSentence({ action, ...colorProps }: ActionSentenceProps) {
  const styles = useStyles();
  const { text, segments } = useActionSummary(action);

  if (action.type === 'addComment') {
    return (
      <AppText color="textSecondary" numberOfLines={MAX_COMMENT_LINE_COUNT}>
        {text}
      </AppText>
    );
  }
  return (
    <View style={styles.sentence}>
      {action.disabled && <Badge text="Off" color="textPrimary" />}
      {segments.map((segment, index) => (
        <Segment key={index} segment={segment} {...colorProps} />
      ))}
    </View>
  );
}

interface SegmentProps extends Omit<ActionSentenceProps, 'action'> {
  segment: SummarySegment;
}

function Segment({ segment, color, textColor }: SegmentProps) {
  const styles = useStyles();
  const { text } = segment;
  switch (segment.kind) {
    case 'text':
      // Each word is a flex item, so that a line can break inside the segment.
      return text.split(' ').map((word, index) => (
        <AppText key={index} color={textColor}>
          {word}
        </AppText>
      ));
    case 'value':
      return <ValueChip text={text} color={color} />;
    case 'code':
      return <CodeExcerpt code={text} />;
    case 'missing': {
      const icon = <Icon name="alert-circle-outline" size={14} color="error" />;
      return <ValueChip text={text} color="error" leading={icon} isDashed />;
    }
    case 'color': {
      const name = SWATCHES.find((swatch) => swatch.color === text.toUpperCase())?.name;
      const sample = <View style={[styles.swatch, { backgroundColor: text }]} />;
      return <ValueChip text={name?.toLowerCase()} color={color} leading={sample} />;
    }
    case 'resource': {
      const { resourceType, resourceId } = segment;
      const picture = <ResourcePicture type={resourceType} id={resourceId} height={18} />;
      return <ValueChip text={text} color={color} leading={picture} />;
    }
  }
}

const useStyles = createThemedStyles((colors) => ({
  sentence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    rowGap: 3,
  },
  swatch: {
    width: 16,
    height: 16,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inputBorder,
    borderRadius: 8,
  },
}));
