import type { ProjectSummary } from '@spritefold/core';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { capitalizeText, formatFileSize, formatPastDate } from '../../text/formatting';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { AppText, Card, IconButton, Touchable } from '../shared';
import { ProjectThumbnail } from './ProjectThumbnail';

const NO_BREAK_SPACE = '\u00A0';

interface ProjectCardProps {
  summary: ProjectSummary;
  width: number;
  isFeatured: boolean;
  isUnreadable: boolean;
  onOpen: () => void;
  onPlay: () => void;
  onOpenMenu: () => void;
}

function listDetails({ modifiedAt, sizeBytes }: ProjectSummary, isFeatured: boolean): string[] {
  const date = formatPastDate(modifiedAt);
  const dateText = isFeatured ? `Edited ${date}` : capitalizeText(date);
  // The size is 0 until it has been measured.
  if (sizeBytes === 0) return [dateText];
  return [dateText, formatFileSize(sizeBytes).replace(' ', NO_BREAK_SPACE)];
}

export function ProjectCard({
  summary,
  width,
  isFeatured,
  isUnreadable,
  onOpen,
  onPlay,
  onOpenMenu,
}: ProjectCardProps) {
  const { name } = summary;
  const separator = useIsNarrowWindow() && !isFeatured ? '\n' : ' · ';
  const details = isUnreadable
    ? 'Can’t be opened'
    : listDetails(summary, isFeatured).join(separator);
  return (
    <Card style={{ width }}>
      <Touchable
        label={`Open ${name}`}
        accessibilityHint={details}
        onPress={onOpen}
        onLongPress={onOpenMenu}
      >
        <ProjectThumbnail
          summary={summary}
          isUnreadable={isUnreadable}
          aspectRatio={isFeatured ? 1.86 : 1.44}
        />
        <View style={isFeatured ? styles.featuredLabels : styles.labels}>
          <AppText
            variant={isFeatured ? 'title' : 'heading'}
            numberOfLines={1}
            style={!isFeatured && styles.name}
          >
            {name}
          </AppText>
          <AppText variant="caption" color={isUnreadable ? 'error' : 'textSecondary'}>
            {details}
          </AppText>
        </View>
      </Touchable>
      <View style={isFeatured ? styles.featuredButtons : styles.buttons}>
        {isFeatured && !isUnreadable && (
          <IconButton icon="play" label={`Play ${name}`} variant="primary" onPress={onPlay} />
        )}
        <IconButton
          icon="dots-vertical"
          label={`Options for ${name}`}
          color="textSecondary"
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { paddingLeft: 10, paddingRight: 30, paddingVertical: SPACING.sm },
  featuredLabels: {
    paddingLeft: 14,
    paddingRight: 2 * MIN_TARGET_SIZE + SPACING.md,
    paddingVertical: 11,
  },
  name: { fontSize: 15 },
  buttons: { position: 'absolute', right: -SPACING.xs, bottom: 7 },
  featuredButtons: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
});
