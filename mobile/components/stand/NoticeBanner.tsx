import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { Notice } from '@/locales/descriptions/stand';

type NoticeBannerProps = Omit<ComponentProps<typeof Banner>, keyof Notice> & {
  notice: Notice | undefined;
};

export function NoticeBanner({ notice, ...bannerProps }: NoticeBannerProps): ReactElement | null {
  return notice ? <Banner tone="warning" {...notice} {...bannerProps} /> : null;
}
