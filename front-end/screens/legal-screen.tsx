import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenTitle } from '@/components/base/screen-title';
import { Eyebrow } from '@/components/base/section';
import { Palette, Space } from '@/constants/theme';
import { LEGAL_DOCUMENTS } from '@/content/legal';
import type { ScreenProps } from '@/types/navigation';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { name, title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen header={<ScreenHeader title={name} />}>
      <ScreenTitle title={title} description={summary} />
      {sections.map((section) => (
        <Card key={section.title} style={styles.section}>
          <Eyebrow color={Palette.sun}>{section.title}</Eyebrow>
          {section.paragraphs.map((paragraph) => (
            <AppText key={paragraph} color={Palette.secondary}>
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingVertical: Space.lg },
});
