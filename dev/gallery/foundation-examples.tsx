import type { ReactElement } from 'react';

import {
  Avatar,
  Icon,
  iconGlyphs,
  Landmark,
  Logo,
  StatusBadge,
  StatusShape,
  Text,
  textVariants,
  type IconName,
  type StatusKind,
  type TextVariant,
} from '@/design-system';

import { GalleryRow, GallerySection } from './gallery-section';

const STATUSES: StatusKind[] = ['green', 'yellow', 'red', 'refer', 'none'];
const SEEDS = Array.from({ length: 15 }, (_, index) => `seed-${index}-example`);

export function FoundationExamples(): ReactElement {
  return (
    <>
      <Logo />
      <GallerySection title="Text">
        {(Object.keys(textVariants) as TextVariant[]).map((variant) => (
          <Text key={variant} variant={variant}>
            {variant} 112
          </Text>
        ))}
      </GallerySection>
      <GallerySection title="Status">
        <GalleryRow>
          {STATUSES.map((status) => (
            <StatusShape key={status} status={status} size={56} label={status} />
          ))}
          {STATUSES.map((status) => (
            <StatusBadge key={`${status}-badge`} status={status} label={status} />
          ))}
        </GalleryRow>
      </GallerySection>
      <GallerySection title="Avatars and landmarks">
        {(['F', 'M'] as const).map((sex) => (
          <GalleryRow key={sex}>
            {SEEDS.map((seed) => (
              <Avatar key={seed} seed={sex + seed} sex={sex} />
            ))}
          </GalleryRow>
        ))}
        <GalleryRow>
          {SEEDS.map((seed) => (
            <Landmark key={seed} seed={seed} peerSeeds={SEEDS} />
          ))}
        </GalleryRow>
      </GallerySection>
      <GallerySection title="Icons">
        <GalleryRow>
          {(Object.keys(iconGlyphs) as IconName[]).map((name) => (
            <Icon key={name} name={name} />
          ))}
        </GalleryRow>
      </GallerySection>
    </>
  );
}
