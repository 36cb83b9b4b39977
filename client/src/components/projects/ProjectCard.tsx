import { StyleSheet, View } from 'react-native';

import { capitalizeText, formatFileSize, formatPastDate } from '../../text/formatting';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { AppText, type AppTextProps, Card, IconButton, Touchable } from '../shared';
import type { ListedProject } from './listedProjects';
import { ProjectThumbnail } from './ProjectThumbnail';

const NO_BREAK_SPACE = '\u00A0';

interface ProjectCardProps {
  summary: ListedProject;
  width: number;
  isFeatured: boolean;
  isUnreadable: boolean;
  onOpen: () => void;
  onPlay: () => void;
  onOpenMenu: () => void;
}

function listDetails(
  { createdAt, modifiedAt, sizeBytes }: ListedProject,
  isFeatured: boolean,
): string[] {
  const date = formatPastDate(modifiedAt);
  const verb = modifiedAt === createdAt ? 'Added' : 'Edited';
  const dateText = isFeatured ? `${verb} ${date}` : capitalizeText(date);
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
  const { name, nameSuffix, displayName } = summary;
  const separator = isFeatured ? ' · ' : '\n';
  const nameProps: AppTextProps = isFeatured
    ? { variant: 'title' }
    : { variant: 'heading', style: styles.name };
  const details = isUnreadable
    ? 'Can’t be opened'
    : listDetails(summary, isFeatured).join(separator);
  return (
    <Card style={{ width }}>
      <Touchable
        label={`Open ${displayName}`}
        accessibilityHint={details}
        onPress={onOpen}
        onLongPress={onOpenMenu}
      >
        <ProjectThumbnail summary={summary} isUnreadable={isUnreadable} />
        <View style={isFeatured ? styles.featuredLabels : styles.labels}>
          <View style={styles.nameRow}>
            <View style={styles.nameText}>
              <AppText {...nameProps} numberOfLines={2}>
                {name}
              </AppText>
            </View>
            {nameSuffix !== '' && (
              <AppText {...nameProps} color="textSecondary">
                {nameSuffix}
              </AppText>
            )}
          </View>
          <AppText
            variant="caption"
            color={isUnreadable ? 'error' : 'textSecondary'}
            style={!isFeatured && styles.details}
          >
            {details}
          </AppText>
        </View>
      </Touchable>
      <View style={isFeatured ? styles.featuredButtons : styles.buttons}>
        {isFeatured && !isUnreadable && (
          <IconButton
            icon="play"
            label={`Play ${displayName}`}
            variant="primary"
            onPress={onPlay}
          />
        )}
        <IconButton
          icon="dots-vertical"
          label={`Options for ${displayName}`}
          color="textSecondary"
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { paddingLeft: 10, paddingRight: 6, paddingVertical: SPACING.sm },
  featuredLabels: {
    paddingLeft: 14,
    paddingRight: 2 * MIN_TARGET_SIZE + SPACING.md,
    paddingVertical: 11,
  },
  nameRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  details: { marginRight: SPACING.xl },
  nameText: { flexShrink: 1 },
  name: { fontSize: 15, lineHeight: 21 },
  buttons: { position: 'absolute', right: -SPACING.xs, bottom: 7 },
  featuredButtons: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
});
