import { AppText } from '@/components/base/app-text';

const LONG_TEXT_LENGTH = 70;

/** A day line or reflection. A long one steps down a size. */
export function HeadlineText({ text, isCentered }: { text: string; isCentered?: boolean }) {
  return (
    <AppText
      variant={text.length > LONG_TEXT_LENGTH ? 'heading' : 'title'}
      role="heading"
      isCentered={isCentered}
    >
      {text}
    </AppText>
  );
}
