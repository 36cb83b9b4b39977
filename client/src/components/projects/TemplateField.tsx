import { PROJECT_TEMPLATES, type ProjectTemplate } from '@spritefold/content/templates';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { AppText, FormField, Icon, Touchable } from '../shared';

interface TemplateFieldProps {
  /** Undefined is a blank project. */
  value: ProjectTemplate | undefined;
  onChange: (template: ProjectTemplate | undefined) => void;
}

export function TemplateField({ value, onChange }: TemplateFieldProps) {
  const styles = useStyles();
  return (
    <FormField label="Start with" hint={value?.description}>
      <View role="radiogroup" aria-label="Start with" style={styles.options}>
        {[undefined, ...PROJECT_TEMPLATES].map((template) => {
          const label = template?.label ?? 'Blank';
          const isSelected = template === value;
          return (
            <Touchable
              key={label}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onChange(template)}
              style={styles.option}
            >
              <View style={[styles.tile, isSelected && styles.selectedTile]}>
                {template ? (
                  <Image
                    source={template.picture}
                    alt=""
                    contentFit="contain"
                    style={styles.picture}
                  />
                ) : (
                  <Icon name="file-outline" size={28} color="textSecondary" />
                )}
              </View>
              <AppText
                variant="caption"
                color={isSelected ? 'accent' : 'textPrimary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  option: { flex: 1, gap: SPACING.xs },
  tile: {
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.background,
  },
  selectedTile: { borderColor: colors.accent },
  picture: { width: 36, height: 36 },
  label: { fontSize: 11, textAlign: 'center' },
}));
