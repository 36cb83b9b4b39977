import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '../shared';

interface ProblemPagerProps {
  index: number;
  count: number;
  onChange: (index: number) => void;
}

export function ProblemPager({ index, count, onChange }: ProblemPagerProps) {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Previous problem"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppText variant="caption" color="textSecondary">{`${index + 1} of ${count}`}</AppText>
      <IconButton
        icon="chevron-right"
        label="Next problem"
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
});
