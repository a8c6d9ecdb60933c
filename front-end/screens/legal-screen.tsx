import { AppText } from '@/components/base/app-text';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenTitle } from '@/components/base/screen-title';
import { TitledCard } from '@/components/base/titled-card';
import { Palette } from '@/constants/theme';
import { LEGAL_DOCUMENTS } from '@/content/legal';
import type { ScreenProps } from '@/types/navigation';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { name, title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen header={<ScreenHeader title={name} />}>
      <ScreenTitle title={title} description={summary} />
      {sections.map((section) => (
        <TitledCard key={section.title} title={section.title} titleColor={Palette.sun}>
          {section.paragraphs.map((paragraph) => (
            <AppText key={paragraph} color={Palette.secondary}>
              {paragraph}
            </AppText>
          ))}
        </TitledCard>
      ))}
    </Screen>
  );
}
