import { StyleSheet, Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/base/app-text';
import { applyOpacity, Palette } from '@/constants/theme';
import { TextStyles } from '@/constants/typography';
import { markMatches } from '@/lib/journal/mark-matches';

interface MarkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  terms: string[];
}

/** Text in which each match of `terms` is highlighted. */
export function MarkedText({ text, terms, ...textProps }: MarkedTextProps) {
  return (
    <AppText {...textProps}>
      {markMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: {
    fontFamily: TextStyles.strong.fontFamily,
    color: Palette.sun,
    backgroundColor: applyOpacity(Palette.sun, 0.18),
  },
});
