import { StyleSheet } from 'react-native';

import { Banner } from '../shared';
import type { CheckResult } from './useCodeCheck';

interface CheckBannerProps {
  result: CheckResult;
}

export function CheckBanner({ result: { problem } }: CheckBannerProps) {
  if (!problem) return <Banner tone="success" message="No problems found." style={styles.banner} />;
  return (
    <Banner
      tone="error"
      title={`Line ${problem.line}:`}
      message={problem.message}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
